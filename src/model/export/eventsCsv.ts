import {csvLines, textCell} from '@/model/export/csv';
import type {ExportSource, FileContent} from '@/model/export/exportTypes';
import {measureGaps} from '@/model/recording/gaps';
import {isoTime} from '@/model/time/isoTime';

const HEADER = ['time_iso', 'event', 'duration_s', 'detail'];

export async function* eventsCsv({
  events,
  separator,
}: ExportSource): FileContent {
  const rows = measureGaps(events).map(({time, event, gapMs, detail}) => [
    isoTime(time),
    event,
    gapMs === undefined ? '' : gapMs / 1000,
    textCell(detail),
  ]);
  yield {text: csvLines([HEADER, ...rows], separator), done: 1};
}
