import {screen} from '@testing-library/react-native';

import {createJob} from '@/simulator/operator';
import {launchApp} from '@testing/rig';
import {openApp, tap, type} from '@testing/screens';

const openField = async ({inUse}) => {
  const app = await launchApp();
  const jobId = await createJob(app.core, {}, 'Creek');
  if (!inUse) await app.core.jobs.remove(jobId);
  await openApp(app);
  await tap('Fields');
  await tap('Creek');
  return app.core.fields;
};

test('a new field needs a name, and takes a farm, a typed place label and notes', async () => {
  const {core} = await openApp();
  await tap('Fields');
  expect(screen.getByText(/No fields yet/)).toBeVisible();
  await tap('New field');
  await type('Farm', 'Glenview');
  await type('Place label', ' Jondaryan ');
  await type('Notes', 'Gate on the east side');
  await tap('Save');
  expect(screen.getByText('Field name is required')).toBeOnTheScreen();
  await type('Field name', 'Creek');
  await tap('Save');

  expect(screen.getByText('Glenview · Jondaryan')).toBeVisible();
  expect(screen.getByText('0 jobs')).toBeVisible();
  expect(await core.fields.list()).toMatchObject([
    {name: 'Creek', placeLabel: 'Jondaryan', notes: 'Gate on the east side'},
  ]);
});

test('a renamed field shows in both lists', async () => {
  await openField({inUse: true});
  await type('Field name', 'River');
  await tap('Save');
  expect(screen.getByText('River')).toBeVisible();

  await tap('Jobs');
  expect(screen.getByText(/^River · /)).toBeVisible();
});

test('a field that a job uses cannot be deleted, and says why', async () => {
  await openField({inUse: true});

  expect(screen.getByLabelText('Delete field')).toBeDisabled();
  expect(screen.getByText(/A job still uses this field/)).toBeVisible();
});

test('deleting a field asks once, even after an edit', async () => {
  const fields = await openField({inUse: false});
  await type('Notes', 'Sold');
  await tap('Delete field');
  await tap('Cancel');
  expect(await fields.list()).toHaveLength(1);

  await tap('Delete field');
  await tap('Delete');
  expect(screen.getByText(/No fields yet/)).toBeVisible();
  expect(await fields.list()).toEqual([]);
});
