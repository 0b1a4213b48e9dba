import type {Round} from '@/model/sync/backupTypes';
import {CONFLICTS} from '@/model/sync/protocol';
import {pullChanges, removeExports} from '@/model/sync/pullChanges';
import {pushChanges} from '@/model/sync/pushChanges';
import {isHistoryLost} from '@/model/sync/serverFailure';

/** Enough for each kind of conflict to uncover the next, and for the pull after them. */
const PASSES = CONFLICTS.length + 2;

const exchange = async (round: Round, userId: string) => {
  await round.link.join(userId);
  for (let pass = 0; pass < PASSES; pass++) {
    await pushChanges(round);
    const resolved = await round.refusals.resolveConflicts();
    if (resolved) {
      removeExports(round, resolved.goneJobIds);
      round.onStored({step: 'checking'});
      continue;
    }
    const cursor = await round.inbox.cursor();
    if (cursor === undefined) break;
    if (await pullChanges(round, cursor)) return true;
  }
  return false;
};

/** Sends, then receives. False if something is left for a later round. */
export const syncRound = async (round: Round, userId: string) => {
  try {
    return await exchange(round, userId);
  } catch (error) {
    if (!isHistoryLost(error)) throw error;
    await round.link.startAgain();
    round.onStored({step: 'checking'});
    return exchange(round, userId);
  }
};
