import {csvLines, degreesCell, metresCell, timeCell} from '@/model/export/csv';
import type {ExportSource, FileContent} from '@/model/export/exportTypes';
import type {Reading} from '@/model/recording/readingTypes';
import {columnsOf} from '@/model/sensor/profiles';

/** Little enough to work through between two ticks, so that an export costs no row. */
const ROWS_PER_PAGE = 500;

const LEADING_COLUMNS = [
  'seq',
  'time_iso',
  'lat',
  'lon',
  'alt_m',
  'accuracy_m',
  'fix_source',
];

export const readingsHeader = ({job, separator}: ExportSource) => {
  const measured = columnsOf(job.sensorProfileId).map(({name}) => name);
  return csvLines([[...LEADING_COLUMNS, ...measured, 'valid']], separator);
};

/** No cell here can need quoting. */
export const readingLines = (readings: Reading[], separator: string) =>
  readings
    .map(reading =>
      [
        reading.seq,
        timeCell(reading.time),
        degreesCell(reading.lat),
        degreesCell(reading.lon),
        metresCell(reading.altM),
        metresCell(reading.accuracyM),
        reading.fixSource,
        reading.values.join(separator),
        reading.invalidReason ? 'false\n' : 'true\n',
      ].join(separator),
    )
    .join('');

export async function* readingsCsv(source: ExportSource): FileContent {
  const {job, readings, lastSeq, separator} = source;
  yield {text: readingsHeader(source), done: 0};

  for (let seq = 0; seq < lastSeq;) {
    const page = await readings.page(
      job.id,
      seq,
      Math.min(ROWS_PER_PAGE, lastSeq - seq),
    );
    seq = page[page.length - 1]?.seq ?? lastSeq;
    yield {text: readingLines(page, separator), done: seq / lastSeq};
  }
}
