import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import {EDITED_TYPES, type Backlog, type Round} from '@/model/sync/backupTypes';
import type {Change, RecordType} from '@/model/sync/protocol';
import {readingToWire} from '@/model/sync/wireReadings';
import {toWire} from '@/model/sync/wireRecords';

/** Little enough to work through between two ticks, so that a backup costs no row. */
const READINGS_PER_PUSH = 500;

const send = async (
  {server, link}: Round,
  type: RecordType,
  records: Change[],
) => server.push(type, records, await link.caller());

const pushEdits = async (round: Round) => {
  const {outbox} = round;
  for (const type of EDITED_TYPES) {
    for (let edits; (edits = await outbox.edits(type)).length > 0;) {
      const receipt = await send(round, type, edits.map(toWire));
      await outbox.settleEdits(type, edits, receipt);
      round.onStored({step: 'checking'});
    }
  }
};

/** Children first, since the server keeps a field that a job still uses. */
const pushDeletions = async (round: Round) => {
  const {outbox} = round;
  for (const type of [...EDITED_TYPES].reverse()) {
    for (let gone; (gone = await outbox.deletions(type)).length > 0;) {
      await send(round, type, gone.map(toWire));
      await outbox.settleDeletions(type, gone);
    }
  }
};

const readBatch = async (
  {readings}: Round,
  {jobId, profileId, lastSeq}: Backlog,
  afterSeq: number,
) => {
  const limit = clamp(lastSeq - afterSeq, 0, READINGS_PER_PUSH);
  const page = await readings.page(jobId, afterSeq, limit);
  return page.map(reading => readingToWire(jobId, profileId, reading));
};

/** Stops at the readings that there were when it began, or it would chase a running survey all day. */
const pushReadings = async (round: Round) => {
  const backlogs = await round.outbox.backlogs();
  const total = sumBy(backlogs, ({sentSeq, lastSeq}) => lastSeq - sentSeq);
  let count = 0;

  for (const backlog of backlogs) {
    let {sentSeq} = backlog;
    let batch = await readBatch(round, backlog, sentSeq);
    while (batch.length > 0) {
      const {seq} = batch[batch.length - 1]!;
      const [receipt, next] = await Promise.all([
        send(round, 'readings', batch),
        // The pause lets the request leave, so that both ends work at once.
        round.clock.delay(0).then(() => readBatch(round, backlog, seq)),
      ]);
      await round.outbox.settleReadings(backlog.jobId, sentSeq, batch, receipt);
      round.onStored({step: 'sending', count: (count += batch.length), total});
      if (receipt.refused.some(({conflict}) => conflict)) break;
      [sentSeq, batch] = [seq, next];
    }
  }
};

export const pushChanges = async (round: Round) => {
  await pushEdits(round);
  await pushDeletions(round);
  await pushReadings(round);
};
