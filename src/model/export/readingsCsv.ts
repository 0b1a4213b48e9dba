import {csvLines, degreesCell, metresCell} from '@/model/export/csv';
import type {ExportSource, FileContent} from '@/model/export/exportTypes';
import type {ReadingCells} from '@/model/recording/readingTypes';
import {columnsOf} from '@/model/sensor/profiles';
import {isoTime} from '@/model/time/isoTime';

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
export const readingLines = (rows: ReadingCells[], separator: string) =>
  rows
    .map(([seq, time, lat, lon, altM, accuracyM, source, values, invalid]) =>
      [
        seq,
        isoTime(time),
        degreesCell(lat),
        degreesCell(lon),
        metresCell(altM),
        metresCell(accuracyM),
        source,
        values,
        invalid ? 'false\n' : 'true\n',
      ].join(separator),
    )
    .join('');

export async function* readingsCsv(source: ExportSource): FileContent {
  const {job, readings, lastSeq, separator} = source;
  yield {text: readingsHeader(source), done: 0};

  for (let seq = 0; seq < lastSeq;) {
    const page = await readings.cells(
      job.id,
      seq,
      Math.min(ROWS_PER_PAGE, lastSeq - seq),
      separator,
    );
    seq = page[page.length - 1]?.[0] ?? lastSeq;
    yield {text: readingLines(page, separator), done: seq / lastSeq};
  }
}
