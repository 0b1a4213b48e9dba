import fs from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {ROOT, run} from './run';

const patches = fs.readdirSync(path.join(ROOT, 'patches'));
const javaFiles = patches.flatMap(
  patch =>
    fs
      .readFileSync(path.join(ROOT, 'patches', patch), 'utf8')
      .match(/(?<=^\+\+\+ b\/).+\.java$/gm) ?? [],
);

describe.each(patches)('%s', patch => {
  test('is for the pinned version', () => {
    const [name, version] = path.basename(patch, '.patch').split('+');

    expect(dependencies[name]).toBe(version);
  });

  test('is applied', () => {
    expect(() =>
      run('git', ['apply', '--reverse', '--check', `patches/${patch}`]),
    ).not.toThrow();
  });
});

// Types cannot be checked without the Android SDK, so javac stops after parsing.
test.each(javaFiles)('%s is valid Java syntax', file => {
  const parseOnly = [
    '-proc:none',
    '-XDshould-stop.ifError=PARSE',
    '-XDshould-stop.ifNoError=PARSE',
  ];

  expect(() => run('javac', [...parseOnly, file])).not.toThrow();
});
