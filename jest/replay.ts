import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {parseCsv} from '@testing/recordings';

let scratch;
let made = 0;
beforeAll(
  () => void (scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'replay é #'))),
);
afterAll(() => fs.rmSync(scratch, {recursive: true}));

export const scratchPath = (suffix = '') =>
  path.join(scratch, `${++made}${suffix}`);

/** From the text of a capture, or from its lines as objects. */
export const captureFile = content => {
  const file = scratchPath('.jsonl');
  const hex = (_key, value) =>
    value instanceof Uint8Array ? Buffer.from(value).toString('hex') : value;
  fs.writeFileSync(
    file,
    Array.isArray(content)
      ? content.map(line => JSON.stringify(line, hex)).join('\n')
      : content,
  );
  return file;
};

/** Runs the real command. */
export const replay = (...args) => {
  const out = scratchPath();
  const result = spawnSync(
    'npm',
    ['run', '-s', 'replay', '--', ...args, '--out', out],
    {encoding: 'utf8'},
  );
  const file = name => path.join(out, name);
  const text = name => fs.readFileSync(file(name), 'utf8');
  return {...result, out, file, text, csv: name => parseCsv(text(name))};
};
