import {isTombstone, type Change, type ChangePage} from '@/model/sync/protocol';
import type {SyncState} from '@/model/sync/syncState';
import {noteConflict} from '@/persistence/backup/conflicts';
import {IN_LIST, JOB_SYNC_STATE} from '@/persistence/backup/syncSql';
import {deleteJobRecord} from '@/persistence/purge';
import type {Sql} from '@/persistence/Sql';

const DELETED_AND_SYNCED = `id ${IN_LIST} AND syncState = 'synced'`;

const deletedIn = (changes: Change[]) => [
  JSON.stringify(changes.filter(isTombstone).map(({id}) => id)),
];

/** Deletes only what the server had in full, and gives the ids of the jobs that went. */
export const applyPulledDeletions = async (sql: Sql, page: ChangePage) => {
  const deletedJobIds: string[] = [];
  const {fields, jobs, samples} = page;
  if (![...fields, ...jobs, ...samples].some(isTombstone)) return deletedJobIds;

  await sql.run(
    `DELETE FROM samples WHERE ${DELETED_AND_SYNCED}`,
    deletedIn(samples),
  );

  for (const [id, state] of await sql.tuples<[string, SyncState]>(
    `SELECT id, ${JOB_SYNC_STATE} FROM jobs WHERE id ${IN_LIST}`,
    deletedIn(jobs),
  )) {
    if (state === 'synced') {
      await deleteJobRecord(sql, id);
      deletedJobIds.push(id);
    } else {
      await noteConflict(sql, id, 'job_deleted');
    }
  }

  await sql.run(
    `DELETE FROM fields WHERE ${DELETED_AND_SYNCED} AND id NOT IN (SELECT fieldId FROM jobs)`,
    deletedIn(fields),
  );
  // What is left is in use here, so the server gets it back.
  await sql.run(
    `UPDATE fields SET syncState = 'dirty' WHERE ${DELETED_AND_SYNCED}`,
    deletedIn(fields),
  );
  return deletedJobIds;
};
