import {openDemo} from '@testing/browser';
import {parseCsv} from '@testing/recordings';

const sampleAt10Hz = async () => {
  const demo = await openDemo();
  await demo.startLogging({intervalS: '0.1'});
  await demo.see(/^\d\d+ points/);
  await demo.tap('Sample here');
  await demo.see('Ready. Scan a barcode');
  return demo;
};

const exportedIds = async ({tap, download}) => {
  for (const name of ['Done', 'Back', 'Export CSV', 'Samples']) await tap(name);
  const {bytes} = await download('Share');
  return parseCsv(bytes.toString()).map(row => row.sample_id);
};

test('field report 7: two 18-digit IDs 20 ms apart during 10 Hz logging give two exact samples', async () => {
  const demo = await sampleAt10Hz();
  const ids = ['003456789012345671', '003456789012345688'];
  for (const id of ids) {
    await demo.page.keyboard.type(`${id}\n`);
    await demo.page.waitForTimeout(20);
  }
  await demo.see('2 samples');

  expect(await exportedIds(demo)).toEqual(ids);
});

test('field report 8: a doubled Enter gives one sample, no error and presses no button', async () => {
  const demo = await sampleAt10Hz();
  const {page, see} = demo;
  await page.keyboard.type('S-001\n\n');
  await see('Saved “S-001”');
  await see('Logging: Survey A');

  const focused = page.locator(':focus');
  expect(await focused.getAttribute('aria-label')).toBe('Sample ID');
  expect(await focused.inputValue()).toBe('');
  expect(await page.getByText(/not saved|required/).count()).toBe(0);
  expect(await exportedIds(demo)).toEqual(['S-001']);
});

test('the ID field takes the focus back after a depth and after Save sample', async () => {
  const demo = await sampleAt10Hz();
  const {keyboard} = demo.page;
  await demo.type('Depth to (cm)', '10');
  await keyboard.type('\nS-1');
  await demo.tap('Save sample');
  await demo.see('Saved “S-1”');
  await keyboard.insertText('S-10');
  await keyboard.press('Enter');
  await keyboard.insertText('S-100');
  await keyboard.press('Enter');
  await demo.see('3 samples');

  expect(await exportedIds(demo)).toEqual(['S-1', 'S-10', 'S-100']);
});
