import {EDITED_TYPES, type Round} from '@/model/sync/backupTypes';
import {pushReadings} from '@/model/sync/pushReadings';
import {toWire} from '@/model/sync/wireRecords';

const pushEdits = async (round: Round) => {
  const {outbox} = round;
  for (const type of EDITED_TYPES) {
    for (let edits; (edits = await outbox.edits(type)).length > 0;) {
      const send = round.pack(type, edits.map(toWire));
      await outbox.settleEdits(type, edits, await send());
      round.onStored({step: 'checking'});
    }
  }
};

/** Children first, since the server keeps a field that a job still uses. */
const pushDeletions = async (round: Round) => {
  const {outbox} = round;
  for (const type of [...EDITED_TYPES].reverse()) {
    for (let gone; (gone = await outbox.deletions(type)).length > 0;) {
      const send = round.pack(type, gone.map(toWire));
      await send();
      await outbox.settleDeletions(type, gone);
    }
  }
};

export const pushChanges = async (round: Round) => {
  await pushEdits(round);
  await pushDeletions(round);
  await pushReadings(round);
};
