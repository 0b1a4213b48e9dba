import fs from 'node:fs';
import path from 'node:path';

import {fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '@/app/App';
import {AppProcess} from '@/app/AppProcess';
import {APP_FOLDER} from '@/simulator/disk';
import {tablet} from '@/simulator/tablet';
import {parseCsv} from '@testing/recordings';
import {pass, readFile, readZip, startSurvey} from '@testing/rig';
import {openApp, tap, wait} from '@testing/screens';

const mockMapLoaded = jest.fn();
jest.mock('react-native-svg', () => {
  mockMapLoaded();
  return jest.requireActual('react-native-svg');
});

test('safe mode exports the open session and goes on with no map code until it is asked for', async () => {
  const survey = await startSurvey();
  await pass(3000);
  await openApp(await survey.relaunch());
  await tap('Save and export open session');
  expect(parseCsv(readFile(tablet.sharing.shared[0]))).toHaveLength(3);

  for (const button of [
    'Continue without map',
    'Survey',
    'Continue logging',
    'Connect',
    'Start logging',
  ])
    await tap(button);
  await wait(500);
  expect(screen.getByText(/^#4 .* Valid$/)).toBeVisible();
  expect(mockMapLoaded).not.toHaveBeenCalled();

  await tap('Show map');
  expect(mockMapLoaded).toHaveBeenCalled();
});

test('a long press on the splash opens safe mode, even if it outlasts the splash', async () => {
  render(<App process={new AppProcess()} />);
  await wait(1250);
  fireEvent(screen.getByLabelText('Press and hold for safe mode'), 'pressIn');
  await wait(1000);
  fireEvent(screen.getByLabelText('Press and hold for safe mode'), 'longPress');
  await wait(250);

  expect(screen.getByText('No logging session was left open.')).toBeVisible();
  await tap('Continue without map');
  expect(screen.getByText(/No jobs yet/)).toBeVisible();
});

test('a damaged database is set aside and shared, and the app starts again', async () => {
  const folder = path.join(APP_FOLDER, 'files/SQLite');
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(path.join(folder, 'surveys.db'), 'ruined'.repeat(1000));
  tablet.storage.database = 'disk';
  await openApp();
  expect(screen.getByText(/database is damaged/)).toBeVisible();

  for (const button of [
    'Set it aside',
    'Share damaged database',
    'Start with an empty database',
  ])
    await tap(button);
  expect(readZip(tablet.sharing.shared[0])).toEqual({
    'surveys.db': 'ruined'.repeat(1000),
  });
  expect(screen.getByText(/No jobs yet/)).toBeVisible();
});
