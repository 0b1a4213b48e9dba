import without from 'lodash/without';
import {v4 as uuid} from 'uuid';

import {LIMITS} from '@/model/limits';
import type {Conflict} from '@/model/sync/protocol';
import {JOBS_IN_CONFLICT, SYNCED_COLUMNS} from '@/persistence/backup/syncSql';
import {UNCLEAN_RECORDINGS} from '@/persistence/recordingStore';
import type {Sql} from '@/persistence/Sql';

const COPY_MARK = ' (2)';

/** Cut to fit, though not through the middle of a character. */
const copyName = (name: string) =>
  name
    .slice(0, LIMITS.nameLength - COPY_MARK.length)
    .replace(/[\ud800-\udbff]$/, '') + COPY_MARK;

const markDirty = (sql: Sql, table: 'fields' | 'jobs', id: string) =>
  sql.run(`UPDATE ${table} SET syncState = 'dirty' WHERE id = ?`, [id]);

type JobRow = {key: number; id: string; fieldId: string; name: string};

export const noteConflict = (sql: Sql, jobId: string, conflict: Conflict) =>
  sql.run(`UPDATE jobs SET syncState = 'errored', refusal = ? WHERE id = ?`, [
    conflict,
    jobId,
  ]);

/** Makes it a job that the server has never seen. Its readings and journal follow its key, so none is copied. */
const renew = async (sql: Sql, {key, id}: JobRow, name: string) => {
  const newId = uuid();
  await sql.run(
    `UPDATE jobs SET id = ?, name = ?, syncState = 'local', sentSeq = 0 WHERE key = ?`,
    [newId, name, key],
  );
  // New ids for them too, or two tablets that both kept the job would take each other's samples.
  await sql.run(
    `UPDATE samples SET jobId = ?, id = ? || substr(id, 9)
     WHERE jobId = ? AND syncState = 'local'`,
    [newId, newId.slice(0, 8), id],
  );
  await sql.run('DELETE FROM refusedReadings WHERE jobKey = ?', [key]);
};

/** Each keeps this tablet's work and the other's. */
const RESOLUTIONS: Record<Conflict, (sql: Sql, job: JobRow) => Promise<void>> =
  {
    field_deleted: async (sql, {id, fieldId}) => {
      await markDirty(sql, 'fields', fieldId);
      await markDirty(sql, 'jobs', id);
    },

    job_deleted: async (sql, job) => {
      await sql.run(`UPDATE samples SET syncState = 'local' WHERE jobId = ?`, [
        job.id,
      ]);
      await renew(sql, job, job.name);
    },

    logged_elsewhere: async (sql, job) => {
      await renew(sql, job, copyName(job.name));
      // An empty draft keeps the old id and its samples, for a pull from the start to fill.
      const columns = without(
        SYNCED_COLUMNS.jobs,
        'id',
        'status',
        'startedAt',
        'endedAt',
      ).join();
      await sql.run(
        `INSERT INTO jobs (id, status, syncState, ${columns})
       SELECT ?, 'draft', 'synced', ${columns} FROM jobs WHERE key = ?`,
        [job.id, job.key],
      );
      await sql.run(`UPDATE accountLink SET cursor = ''`);
    },
  };

/** A job in session keeps its id until it is stopped. */
export const resolveConflicts = async (sql: Sql) => {
  const jobs = await sql.all<JobRow & {refusal: Conflict}>(
    `SELECT key, id, fieldId, name, refusal FROM ${JOBS_IN_CONFLICT}
     AND (refusal = 'field_deleted' OR key NOT IN (SELECT jobKey FROM ${UNCLEAN_RECORDINGS}))`,
  );
  if (jobs.length === 0) return undefined;
  await sql.exec('PRAGMA defer_foreign_keys = ON');
  for (const job of jobs) await RESOLUTIONS[job.refusal](sql, job);
  const renewed = jobs.filter(({refusal}) => refusal !== 'field_deleted');
  return {goneJobIds: renewed.map(({id}) => id)};
};
