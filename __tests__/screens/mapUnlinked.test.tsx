import {screen} from '@testing-library/react-native';

import {startSurvey} from '@testing/rig';
import {openApp, wait} from '@testing/screens';

jest.mock('@/config', () => ({
  ...jest.requireActual('@/config'),
  MAPKIT_KEY: 'a-key',
}));

// Metro reports a late import's failure as fatal.
jest.mock('react-native-yamap-plus', () => {
  const error = new Error('RTNYamapModule not found');
  global.ErrorUtils.reportFatalError(error);
  throw error;
});

test('a key in a build without MapKit is not fatal, and leaves the points over the grid', async () => {
  const fatal = jest.fn();
  ErrorUtils.setGlobalHandler(fatal);
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp(await startSurvey());
  await wait(2000);
  expect(String(complaints.mock.calls)).toMatch('RTNYamapModule not found');
  complaints.mockRestore();

  expect(fatal).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(fatal);
  expect(screen.getByTestId('map-grid')).toBeVisible();
  expect(screen.getAllByTestId('map-dots').length).toBeGreaterThan(1);
});
