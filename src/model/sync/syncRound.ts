import type {BackupServer, Round} from '@/model/sync/backupTypes';
import {countedCalls} from '@/model/sync/countedCalls';
import {CONFLICTS} from '@/model/sync/protocol';
import {pullChanges, removeExports} from '@/model/sync/pullChanges';
import {pushChanges} from '@/model/sync/pushChanges';
import {isHistoryLost} from '@/model/sync/serverFailure';

/** Enough for each kind of conflict to uncover the next, and for the pull after them. */
const PASSES = CONFLICTS.length + 2;

const exchange = async (round: Round) => {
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
export const syncRound = async (
  parts: Omit<Round, 'pack' | 'pull'>,
  server: BackupServer,
) => {
  const attempt = async () =>
    exchange({...parts, ...countedCalls(server, await parts.link.caller())});
  try {
    return await attempt();
  } catch (error) {
    if (!isHistoryLost(error)) throw error;
    await parts.link.startAgain();
    parts.onStored({step: 'checking'});
    return attempt();
  }
};
