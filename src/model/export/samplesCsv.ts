import {csvLines, degreesCell, metresCell, textCell} from '@/model/export/csv';
import type {ExportSource, FileContent} from '@/model/export/exportTypes';
import {isoTime} from '@/model/time/isoTime';

const HEADER = [
  'sample_id',
  'time_iso',
  'lat',
  'lon',
  'accuracy_m',
  'depth_from_cm',
  'depth_to_cm',
  'notes',
];

export async function* samplesCsv({
  job,
  samples,
  separator,
}: ExportSource): FileContent {
  const rows = (await samples.list(job.id)).map(sample => [
    textCell(sample.sampleId),
    isoTime(sample.time),
    degreesCell(sample.lat),
    degreesCell(sample.lon),
    metresCell(sample.accuracyM),
    sample.depthFromCm,
    sample.depthToCm,
    textCell(sample.notes),
  ]);
  yield {text: csvLines([HEADER, ...rows], separator), done: 1};
}
