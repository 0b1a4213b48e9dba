import type {Round} from '@/model/sync/backupTypes';
import {RECORD_TYPES} from '@/model/sync/protocol';

/** False if it had to give way to a session or to an edit. The cursor then stays where it was. */
export const pullChanges = async (round: Round) => {
  const {server, inbox, link, files} = round;
  let count = 0;

  for (let more = true; ;) {
    const cursor = await inbox.cursor();
    if (cursor === undefined) return false;
    if (!more) return true;

    const page = await server.pull(cursor, await link.caller());
    const taken = await inbox.take(page);
    if (!taken) return false;
    for (const jobId of taken.deletedJobIds) {
      files.removeFolder(files.exportFolder(jobId));
    }
    count += page.readings.length;
    if (RECORD_TYPES.some(type => page[type].length > 0)) {
      round.onStored(count ? {step: 'receiving', count} : {step: 'checking'});
    }
    more = page.more;
  }
};
