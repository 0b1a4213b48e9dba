import fs from 'node:fs';
import path from 'node:path';

import {ROOT, run} from './run';

const OUT = 'build/android';

test('the release bundle compiles to Hermes bytecode, with the real services and no simulator', () => {
  run(
    'npm',
    `run -s expo -- export --platform android --source-maps --output-dir ${OUT}`.split(
      ' ',
    ),
    ROOT,
  );

  const folder = path.join(ROOT, OUT, '_expo/static/js/android');
  const map = fs.readdirSync(folder).find(name => name.endsWith('.hbc.map'));
  const {sources} = JSON.parse(fs.readFileSync(path.join(folder, map), 'utf8'));
  const matching = pattern => sources.filter(source => pattern.test(source));

  expect(
    matching(/src\/services\/platform|usb-serialport-for-android\/src\/index/),
  ).toHaveLength(2);
  expect(matching(/src\/simulator|better-sqlite3/)).toEqual([]);
}, 900_000);
