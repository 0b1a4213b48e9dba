import keyBy from 'lodash/keyBy';

import type {
  Backlog,
  Deletion,
  EditedRecord,
  Outbox,
} from '@/model/sync/backupTypes';
import {countCall} from '@/persistence/backup/accountLink';
import {noteConflict} from '@/persistence/backup/conflicts';
import {
  IN_LIST,
  LAST_SEQ,
  SENDABLE,
  SYNCED_COLUMNS,
} from '@/persistence/backup/syncSql';
import type {Database} from '@/persistence/Database';
import type {Params, Sql} from '@/persistence/Sql';

/** Within the server's body limit even if every one has the longest notes. */
const RECORDS_PER_PUSH = 200;

export const createOutbox = (database: Database): Outbox => {
  const select = <Row>(source: string, params?: Params) =>
    database.read(sql => sql.all<Row>(`SELECT ${source}`, params));

  const settle = (work: (sql: Sql) => Promise<unknown>) =>
    database.writeQuietly(async sql => {
      await work(sql);
      await countCall(sql);
    });

  return {
    edits: type =>
      select<EditedRecord>(
        `${SYNCED_COLUMNS[type].join()} FROM ${SENDABLE[type]} LIMIT ${RECORDS_PER_PUSH}`,
      ),

    settleEdits: (type, sent, receipt) =>
      settle(async sql => {
        const refused = keyBy(receipt.refused, 'id');
        const outcomes = sent.map(({id, updatedAt}) => {
          const refusal = refused[id]?.conflict ?? refused[id]?.reason;
          return [id, updatedAt, refused[id] ? 'errored' : 'synced', refusal];
        });
        // The answer is about the revision that was sent: a record edited since then stays dirty.
        await sql.run(
          `UPDATE ${type} SET refusal = value ->> 3,
             syncState = iif(updatedAt = value ->> 1, value ->> 2, 'dirty')
           FROM json_each(?) WHERE ${type}.id = value ->> 0`,
          [JSON.stringify(outcomes)],
        );
        for (const record of sent) {
          const conflict = refused[record.id]?.conflict;
          if (conflict && 'jobId' in record) {
            await noteConflict(sql, record.jobId, conflict);
          }
        }
      }),

    deletions: type =>
      select<Deletion>(
        `id, deletedAt FROM tombstones WHERE type = ? LIMIT ${RECORDS_PER_PUSH}`,
        [type],
      ),

    settleDeletions: (type, sent) =>
      settle(sql =>
        sql.run(`DELETE FROM tombstones WHERE type = ? AND id ${IN_LIST}`, [
          type,
          JSON.stringify(sent.map(({id}) => id)),
        ]),
      ),

    backlogs: () =>
      select<Backlog>(
        `id AS jobId, sensorProfileId AS profileId, sentSeq, ${LAST_SEQ} AS lastSeq
         FROM ${SENDABLE.readings} ORDER BY key`,
      ),

    settleReadings: (jobId, afterSeq, sent, receipt) =>
      settle(async sql => {
        // Finds none if the job was deleted meanwhile, or wound back to retry refused readings.
        const jobKey = await sql.value<number>(
          'UPDATE jobs SET sentSeq = ? WHERE id = ? AND sentSeq = ? RETURNING key',
          [sent[sent.length - 1]!.seq, jobId, afterSeq],
        );
        if (jobKey === undefined || receipt.refused.length === 0) return;

        const conflict = receipt.refused.find(each => each.conflict)?.conflict;
        if (conflict) return noteConflict(sql, jobId, conflict);
        const refused = keyBy(receipt.refused, 'id');
        await sql.insertRows(
          'INSERT INTO refusedReadings',
          sent
            .filter(({id}) => refused[id])
            .map(({id, seq}) => [jobKey, refused[id]!.reason, seq, 1]),
          'ON CONFLICT DO UPDATE SET count = count + 1',
        );
      }),
  };
};
