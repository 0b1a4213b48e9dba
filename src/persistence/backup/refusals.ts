import {
  EDITED_TYPES,
  type Refusals,
  type RefusedRecord,
} from '@/model/sync/backupTypes';
import {resolveConflicts} from '@/persistence/backup/conflicts';
import type {Database} from '@/persistence/Database';

const REFUSED = [
  ...EDITED_TYPES.map(
    type =>
      `SELECT '${type}' AS type, ${type === 'samples' ? 'sampleId' : 'name'} AS name,
         1 AS count, refusal AS reason
       FROM ${type} WHERE syncState = 'errored'`,
  ),
  `SELECT 'readings', name, count, reason FROM refusedReadings JOIN jobs ON key = jobKey`,
].join(' UNION ALL ');

export const createRefusals = (database: Database): Refusals => ({
  list: () => database.read(sql => sql.all<RefusedRecord>(REFUSED)),

  retry: () =>
    database.writeQuietly(async sql => {
      let changed = await sql.run(
        `UPDATE jobs SET sentSeq = seq - 1
         FROM (SELECT jobKey, min(firstSeq) AS seq FROM refusedReadings GROUP BY jobKey)
         WHERE jobKey = key`,
      );
      await sql.run('DELETE FROM refusedReadings');
      for (const table of EDITED_TYPES) {
        changed += await sql.run(
          `UPDATE ${table} SET syncState = 'dirty' WHERE syncState = 'errored'`,
        );
      }
      return changed > 0;
    }),

  resolveConflicts: () => database.writeQuietly(resolveConflicts),
});
