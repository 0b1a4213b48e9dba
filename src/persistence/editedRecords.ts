import type {SQLiteBindValue} from 'expo-sqlite';

import {v4 as uuid} from 'uuid';

import type {Sql} from '@/persistence/Sql';

/** The tables that users edit. Column names come from our code, never from input. */
type Table = 'fields' | 'jobs' | 'samples';
type Columns = Record<string, SQLiteBindValue>;

export const insertRecord = async (
  sql: Sql,
  table: Table,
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
  table: Table,
  id: string,
  columns: Columns,
  now: number,
) =>
  sql.run(
    `UPDATE ${table}
     SET ${Object.keys(columns)
       .map(name => `${name} = ?`)
       .join()}, updatedAt = max(?, updatedAt + 1)
     WHERE id = ?`,
    [...Object.values(columns), now, id],
  );
