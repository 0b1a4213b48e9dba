import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import type {Backlog, Round} from '@/model/sync/backupTypes';
import {oneAhead} from '@/model/sync/oneAhead';
import {readingToWire} from '@/model/sync/wireReadings';

/** Little enough to work through between two ticks, so that a backup costs no row. */
const READINGS_PER_PUSH = 500;

const readBatch = async (
  {readings, pack, clock}: Round,
  {jobId, profileId, lastSeq}: Backlog,
  afterSeq: number,
) => {
  // Lets the batch before this one leave first.
  await clock.delay(0);
  const limit = clamp(lastSeq - afterSeq, 0, READINGS_PER_PUSH);
  const page = await readings.page(jobId, afterSeq, limit);
  const records = page.map(each => readingToWire(jobId, profileId, each));
  return {afterSeq, records, send: pack('readings', records)};
};

async function* answersTo(round: Round, backlog: Backlog) {
  let batch = await readBatch(round, backlog, backlog.sentSeq);
  while (batch.records.length > 0) {
    const {afterSeq, records, send} = batch;
    const [receipt, next] = await Promise.all([
      send(),
      readBatch(round, backlog, records[records.length - 1]!.seq),
    ]);
    yield {afterSeq, records, receipt};
    if (receipt.refused.some(({conflict}) => conflict)) return;
    batch = next;
  }
}

/** Stops at the readings that there were when it began, or it would chase a running survey all day. */
export const pushReadings = async (round: Round) => {
  const {outbox, clock} = round;
  const backlogs = await outbox.backlogs();
  const total = sumBy(backlogs, ({sentSeq, lastSeq}) => lastSeq - sentSeq);
  let count = 0;

  for (const backlog of backlogs) {
    const answers = oneAhead(clock, answersTo(round, backlog));
    for await (const {afterSeq, records, receipt} of answers) {
      await outbox.settleReadings(backlog.jobId, afterSeq, records, receipt);
      count += records.length;
      round.onStored({step: 'sending', count, total});
    }
  }
};
