import type {Round} from '@/model/sync/backupTypes';
import {oneAhead} from '@/model/sync/oneAhead';
import {RECORD_TYPES} from '@/model/sync/protocol';

/** Exported copies are filed by job id, so nothing else would ever remove these. */
export const removeExports = ({files}: Round, jobIds: string[]) =>
  jobIds.forEach(jobId => files.removeFolder(files.exportFolder(jobId)));

async function* pagesFrom({pull}: Round, cursor: string) {
  for (let more = true; more;) {
    const page = await pull(cursor);
    ({cursor, more} = page);
    yield page;
  }
}

/** False if it had to give way to a session or to something unsent. The cursor then stays where it was. */
export const pullChanges = async (round: Round, cursor: string) => {
  const {inbox, clock} = round;
  let count = 0;
  for await (const page of oneAhead(clock, pagesFrom(round, cursor))) {
    const taken = await inbox.take(page);
    if (!taken) return false;
    removeExports(round, taken.goneJobIds);
    count += page.readings.length;
    if (RECORD_TYPES.some(type => page[type].length > 0)) {
      round.onStored(count ? {step: 'receiving', count} : {step: 'checking'});
    }
  }
  return (await inbox.cursor()) !== undefined;
};
