import {readFileSync} from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

const directory = process.env.RECORDINGS_DIR;

/** Real surveys are not part of the project, so these tests are skipped without them. */
export const describeWithRecordings = directory ? describe : describe.skip;

export const recordingPath = name => path.join(directory, `${name}.jsonl`);

export const parseCsv = (text, delimiter = ',') =>
  Papa.parse(text, {header: true, skipEmptyLines: true, delimiter}).data;

export const readRecording = name => {
  const [header, ...events] = readFileSync(recordingPath(name), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  return {header, events};
};

export const readExpected = name =>
  parseCsv(readFileSync(path.join(directory, `${name}.expected.csv`), 'utf8'));
