import pick from 'lodash/pick';

import {Refusal} from '@/model/refusal';
import {sampleKey} from '@/model/sample/sampleKey';
import type {
  Sample,
  SampleDraft,
  SampleStore,
} from '@/model/sample/sampleTypes';
import type {Clock} from '@/model/time/clock';
import type {Database} from '@/persistence/Database';
import {
  insertRecord,
  leaveTombstone,
  updateRecord,
} from '@/persistence/editedRecords';
import {JOB_KEY} from '@/persistence/jobKey';
import type {Sql} from '@/persistence/Sql';

const columnsOf = (draft: SampleDraft) => ({
  ...pick(draft, 'sampleId', 'depthFromCm', 'depthToCm', 'notes'),
  sampleKey: sampleKey(draft.sampleId),
});

const refuseDuplicate = async (
  sql: Sql,
  jobId: string,
  {sampleId}: SampleDraft,
  ownId = '',
) => {
  const existing = await sql.value<string>(
    'SELECT sampleId FROM samples WHERE jobId = ? AND sampleKey = ? AND id <> ?',
    [jobId, sampleKey(sampleId), ownId],
  );
  if (existing !== undefined) {
    throw new Refusal('sample_duplicate', {sampleId, existing});
  }
};

export const createSampleStore = (
  database: Database,
  clock: Clock,
): SampleStore => ({
  list: jobId =>
    database.read(sql =>
      sql.all<Sample>(
        `SELECT id, jobId, sampleId, time, lat, lon, accuracyM, depthFromCm,
           depthToCm, notes, updatedAt, syncState
         FROM samples WHERE jobId = ? ORDER BY time, sampleKey, id`,
        [jobId],
      ),
    ),

  create: (jobId, sample) =>
    database.write(async sql => {
      const jobKey = await sql.value(`SELECT ${JOB_KEY}`, [jobId]);
      if (!jobKey) throw new Refusal('job_missing');
      await refuseDuplicate(sql, jobId, sample);
      const place = pick(sample, 'time', 'lat', 'lon', 'accuracyM');
      return insertRecord(
        sql,
        'samples',
        {jobId, ...place, ...columnsOf(sample)},
        clock.wall(),
      );
    }),

  update: (id, draft) =>
    database.write(async sql => {
      const jobId = await sql.value<string>(
        'SELECT jobId FROM samples WHERE id = ?',
        [id],
      );
      if (!jobId) throw new Refusal('sample_missing');
      await refuseDuplicate(sql, jobId, draft, id);
      await updateRecord(sql, 'samples', id, columnsOf(draft), clock.wall());
    }),

  remove: id =>
    database.write(async sql => {
      await leaveTombstone(sql, 'samples', id, clock.wall());
      await sql.run('DELETE FROM samples WHERE id = ?', [id]);
    }),
});
