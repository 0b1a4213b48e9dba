import type {Round} from '@/model/sync/backupTypes';
import {CONFLICTS} from '@/model/sync/protocol';
import {pullChanges} from '@/model/sync/pullChanges';
import {pushChanges} from '@/model/sync/pushChanges';
import {isHistoryLost} from '@/model/sync/serverFailure';

const exchange = async (round: Round, userId: string) => {
  await round.link.join(userId);
  await pushChanges(round);
  // Resolving one kind of conflict can uncover the next.
  for (let left = CONFLICTS.length; left > 0; left--) {
    if (!(await round.refusals.resolveConflicts())) break;
    round.onStored({step: 'checking'});
    await pushChanges(round);
  }
  return pullChanges(round);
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
