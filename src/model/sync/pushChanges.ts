import sumBy from 'lodash/sumBy';

import {EDITED_TYPES, type Round} from '@/model/sync/backupTypes';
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

/** Stops at the readings that there were when it began, or it would chase a running survey all day. */
const pushReadings = async (round: Round) => {
  const {outbox, readings} = round;
  const backlogs = await outbox.backlogs();
  const total = sumBy(backlogs, ({sentSeq, lastSeq}) => lastSeq - sentSeq);
  let count = 0;

  for (const {jobId, profileId, sentSeq, lastSeq} of backlogs) {
    for (let seq = sentSeq; seq < lastSeq;) {
      const limit = Math.min(READINGS_PER_PUSH, lastSeq - seq);
      const page = await readings.page(jobId, seq, limit);
      if (page.length === 0) break;
      const records = page.map(each => readingToWire(jobId, profileId, each));
      const receipt = await send(round, 'readings', records);
      await outbox.settleReadings(jobId, seq, records, receipt);
      round.onStored({step: 'sending', count: (count += page.length), total});
      if (receipt.refused.some(({conflict}) => conflict)) break;
      seq = page[page.length - 1]!.seq;
    }
  }
};

export const pushChanges = async (round: Round) => {
  await pushEdits(round);
  await pushDeletions(round);
  await pushReadings(round);
};
