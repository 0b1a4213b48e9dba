import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';

import type {Field} from '@/model/field/fieldTypes';
import type {Job} from '@/model/job/jobTypes';
import {sampleKey} from '@/model/sample/sampleKey';
import type {Sample} from '@/model/sample/sampleTypes';
import type {ProfileId} from '@/model/sensor/profiles';
import type {EditedType} from '@/model/sync/backupTypes';
import {
  isTombstone,
  SURVEY_FACTS,
  type ChangePage,
  type Tombstone,
  type WireReading,
} from '@/model/sync/protocol';
import {readingFromWire} from '@/model/sync/wireReadings';
import {fromWire} from '@/model/sync/wireRecords';
import {IN_LIST, SYNCED_COLUMNS} from '@/persistence/backup/syncSql';
import type {Columns} from '@/persistence/editedRecords';
import {insertReadings} from '@/persistence/readingStore';
import type {Sql} from '@/persistence/Sql';

const LOGGED_HERE = 'key IN (SELECT jobKey FROM recordings)';

const living = <Living extends object>(changes: (Living | Tombstone)[]) =>
  changes.filter((change): change is Living => !isTombstone(change));

const upsert = (
  sql: Sql,
  table: EditedType,
  records: Columns[],
  derived: string[] = [],
) => {
  const columns = [...SYNCED_COLUMNS[table], ...derived, 'syncState'];
  return sql.insertRows(
    `INSERT INTO ${table} (${columns.join()})`,
    records.map(record => columns.map(name => record[name] ?? null)),
    `ON CONFLICT (id) DO UPDATE
     SET ${columns.map(name => `${name} = excluded.${name}`).join()}
     WHERE syncState = 'synced'`,
  );
};

/** `logged` is what this tablet knows at first hand, and sends again if the server has it otherwise. */
const reconcile = (job: Job, logged: Partial<Job> | undefined): Job => {
  if (logged) {
    return isMatch(job, logged) ? job : {...job, ...logged, syncState: 'dirty'};
  }
  return job.status === 'logging' ? {...job, status: 'paused'} : job;
};

const storeJobs = async (sql: Sql, jobs: Job[]) => {
  if (jobs.length === 0) return;
  // Another client may send a job without its field. One named after the job serves until it comes.
  await sql.insertRows(
    'INSERT OR IGNORE INTO fields (id, name, createdAt, updatedAt, syncState)',
    jobs.map(job => [
      job.fieldId,
      job.name,
      job.createdAt,
      job.createdAt,
      'synced',
    ]),
  );
  const logged = keyBy(
    await sql.all<Partial<Job>>(
      `SELECT id, ${SURVEY_FACTS.join()} FROM jobs WHERE ${LOGGED_HERE} AND id ${IN_LIST}`,
      [JSON.stringify(jobs.map(({id}) => id))],
    ),
    'id',
  );
  await upsert(
    sql,
    'jobs',
    jobs.map(job => reconcile(job, logged[job.id])),
  );
};

const storeSamples = async (sql: Sql, samples: Sample[]) => {
  for (const [jobId, ofJob] of Object.entries(groupBy(samples, 'jobId'))) {
    if (!(await sql.value('SELECT 1 FROM jobs WHERE id = ?', [jobId])))
      continue;
    const keyed = ofJob.map(each => ({
      ...each,
      sampleKey: sampleKey(each.sampleId),
    }));
    await upsert(sql, 'samples', keyed, ['sampleKey']);
  }
};

const storeReadings = async (sql: Sql, readings: WireReading[]) => {
  for (const [jobId, ofJob] of Object.entries(groupBy(readings, 'jobId'))) {
    const [job] = await sql.tuples<[key: number, profileId: ProfileId]>(
      `UPDATE jobs SET sentSeq = max(sentSeq, ?) WHERE id = ? AND NOT ${LOGGED_HERE}
       RETURNING key, sensorProfileId`,
      [Math.max(...ofJob.map(({seq}) => seq)), jobId],
    );
    if (!job) continue;
    const [key, profileId] = job;
    await insertReadings(
      sql,
      key,
      ofJob.map(each => readingFromWire(profileId, each)),
    );
  }
};

export const storePulledRecords = async (sql: Sql, page: ChangePage) => {
  await upsert(sql, 'fields', living(page.fields).map(fromWire<Field>));
  await storeJobs(sql, living(page.jobs).map(fromWire<Job>));
  await storeSamples(sql, living(page.samples).map(fromWire<Sample>));
  await storeReadings(
    sql,
    living(page.readings).filter(({seq}) => seq > 0),
  );
};
