import {hexToBytes} from '@noble/hashes/utils';

import type {StoredEvent} from '@/model/recording/eventTypes';
import {unpackBlock} from '@/model/recording/journalCodec';
import type {JournalStore} from '@/model/recording/journalTypes';
import type {Database} from '@/persistence/Database';
import {JOB_KEY} from '@/persistence/jobKey';
import {readCheckpoint} from '@/persistence/recordingStore';

/** About 25 s of a survey: little enough to work through between two ticks. */
const BLOCKS_PER_PAGE = 100;

export const createJournalStore = (database: Database): JournalStore => ({
  snapshot: async jobId => {
    const checkpoint = await database.read(sql => readCheckpoint(sql, jobId));
    if (!checkpoint) return undefined;
    const {lastBlock} = checkpoint;

    return {
      checkpoint,
      async *pages() {
        for (let after = 0; after < lastBlock; after += BLOCKS_PER_PAGE) {
          // As hex, since expo-sqlite's web build gives blobs that the next row overwrites.
          const blocks = await database.read(sql =>
            sql.tuples<[string]>(
              `SELECT hex(entries) FROM journal
               WHERE jobKey = ${JOB_KEY} AND block > ? AND block <= ? ORDER BY block`,
              [jobId, after, Math.min(after + BLOCKS_PER_PAGE, lastBlock)],
            ),
          );
          yield blocks.flatMap(([block]) => unpackBlock(hexToBytes(block)));
        }
      },
    };
  },

  events: async jobId => {
    const blocks = await database.read(sql =>
      sql.tuples<[string]>(
        `SELECT events FROM events WHERE jobKey = ${JOB_KEY} ORDER BY block`,
        [jobId],
      ),
    );
    return blocks.flatMap(([json]) => JSON.parse(json) as StoredEvent[]);
  },
});
