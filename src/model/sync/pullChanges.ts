import type {Round} from '@/model/sync/backupTypes';
import {RECORD_TYPES} from '@/model/sync/protocol';

/** Exported copies are filed by job id, so nothing else would ever remove these. */
export const removeExports = ({files}: Round, jobIds: string[]) =>
  jobIds.forEach(jobId => files.removeFolder(files.exportFolder(jobId)));

/** False if it had to give way to a session or to something unsent. The cursor then stays where it was. */
export const pullChanges = async (round: Round, from: string) => {
  const {server, inbox, link, clock} = round;
  const caller = await link.caller();
  const request = (cursor: string) => {
    const reply = server.pull(cursor, {...caller, calls: caller.calls++});
    // A failure is met where the page is awaited, if it ever is.
    reply.catch(() => {});
    return reply;
  };
  let count = 0;

  for (let coming = request(from); ;) {
    const page = await coming;
    if (page.more) {
      coming = request(page.cursor);
      // The pause lets that request leave, so that both ends work at once.
      await clock.delay(0);
    }
    const taken = await inbox.take(page);
    if (!taken) return false;

    removeExports(round, taken.goneJobIds);
    count += page.readings.length;
    if (RECORD_TYPES.some(type => page[type].length > 0)) {
      round.onStored(count ? {step: 'receiving', count} : {step: 'checking'});
    }
    if (!page.more) return (await inbox.cursor()) !== undefined;
  }
};
