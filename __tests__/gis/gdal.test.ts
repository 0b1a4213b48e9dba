import {execFileSync} from 'node:child_process';

import {replay} from '@testing/replay';

const AS_POINTS = [
  '-oo',
  'X_POSSIBLE_NAMES=lon',
  '-oo',
  'Y_POSSIBLE_NAMES=lat',
  '-oo',
  'AUTODETECT_TYPE=YES',
];

const ogrinfo = (...args) =>
  execFileSync('ogrinfo', ['-ro', '-al', '-so', ...AS_POINTS, ...args], {
    encoding: 'utf8',
  });

test("GDAL opens the example's readings and samples as points in the right place", () => {
  const run = replay('examples/em38-drive.jsonl');
  const rows = run.csv('readings.csv').length;
  const readings = ogrinfo(run.file('readings.csv'));
  const samples = ogrinfo(run.file('samples.csv'));

  expect(rows).toBeGreaterThan(240);
  expect(readings).toContain(
    `Geometry: Point\nFeature Count: ${rows}\nExtent: (146.200000, -34.500000)`,
  );
  expect(readings).toMatch(
    /time_iso: DateTime[^]*condVert: Real[^]*valid: Integer\(Boolean\)/,
  );
  expect(samples).toContain(
    'Geometry: Point\nFeature Count: 2\nExtent: (146.2',
  );
});
