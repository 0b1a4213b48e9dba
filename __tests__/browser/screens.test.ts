import {openDemo} from '@testing/browser';

const SIZES = {
  portrait: {width: 800, height: 1280},
  landscape: {width: 1280, height: 800},
};
const FIELD =
  'The long paddock behind the old shearing shed, north of the Jondaryan creek road';
const JOB =
  'Salinity survey after the winter floods, second pass with the sled at ten metres';
const ID = 'GLENVIEW-NORTH-2026-ZONE-04-CORE-0000017';

test('the plain screens keep their main action in view, both ways up and with long names', async () => {
  const {page, tap, type, see, screenshot} = await openDemo();
  const visit = async (name, mainAction) => {
    for (const [orientation, size] of Object.entries(SIZES)) {
      await page.setViewportSize(size);
      // Labels and dialogs are still moving.
      await page.waitForTimeout(400);
      await screenshot(`${name}-${orientation}`);
      const box = await page
        .getByRole('button', {name: mainAction, exact: true})
        .last()
        .boundingBox();
      expect(box.x + box.width).toBeLessThanOrEqual(size.width);
      expect(box.y + box.height).toBeLessThanOrEqual(size.height);
      expect(box.height).toBeGreaterThanOrEqual(56);
    }
  };

  await tap('Settings');
  await visit('settings', 'Test alarm');
  await tap('Fields');
  await tap('New field');
  await type('Field name', FIELD);
  await type('Place label', 'Jondaryan');
  await tap('Save');
  await tap('Jobs');
  await tap('New job');
  await tap(FIELD);
  await type('Job name', JOB);
  await tap('Save');

  await tap('Take samples');
  await see('GPS ±');
  await type('Depth from (cm)', '0');
  await type('Depth to (cm)', '30');
  await type('Notes', 'Grey cracking clay');
  await page.keyboard.type(`\n${ID}\n${ID}\nS-002\n`);
  await see('2 samples');
  await visit('take-sample', 'Save sample');
  await tap('Done');
  await visit('samples', 'Take samples');
  await tap(`Edit ${ID}`);
  await visit('sample-form', 'Save');
  await tap('Back');
  await tap('Back');

  await tap('Export CSV');
  await tap('Everything');
  await tap('Share');
  await see('Exported');
  await visit('export', 'Share');
  await tap('Change job');
  await visit('export-jobs', 'Cancel');
  await tap('Cancel');
  await tap('Back');
  await tap('Delete job');
  await visit('delete-job', 'Delete');
  await tap('Cancel');
  await tap('Back');
  await tap('Fields');
  await visit('fields', 'New field');
  await tap(FIELD);
  await visit('field-form', 'Save');
});
