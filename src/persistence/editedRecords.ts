import type {SQLiteBindValue} from 'expo-sqlite';

import {v4 as uuid} from 'uuid';

import type {EditedType} from '@/model/sync/backupTypes';
import type {Sql} from '@/persistence/Sql';

/** Column names come from our code, never from input. */
export type Columns = Record<string, SQLiteBindValue>;

export const insertRecord = async (
  sql: Sql,
  table: EditedType,
  columns: Columns,
  now: number,
) => {
  const record = {...columns, id: uuid(), updatedAt: now, syncState: 'local'};
  await sql.insertRows(`INSERT INTO ${table} (${Object.keys(record).join()})`, [
    Object.values(record),
  ]);
  return record.id;
};

/** `updatedAt` rises even if the tablet's clock has gone back. */
export const updateRecord = (
  sql: Sql,
  table: EditedType,
  id: string,
  columns: Columns,
  now: number,
) =>
  sql.run(
    `UPDATE ${table}
     SET ${Object.keys(columns)
       .map(name => `${name} = ?`)
       .join()}, updatedAt = max(?, updatedAt + 1),
       syncState = iif(syncState = 'local', 'local', 'dirty')
     WHERE id = ?`,
    [...Object.values(columns), now, id],
  );

/** Call it before deleting. A tablet with no backup account keeps nothing. */
export const leaveTombstone = (
  sql: Sql,
  table: EditedType,
  id: string,
  now: number,
) =>
  sql.run(
    `INSERT OR REPLACE INTO tombstones
     SELECT '${table}', id, ? FROM ${table}, accountLink WHERE id = ?`,
    [now, id],
  );
