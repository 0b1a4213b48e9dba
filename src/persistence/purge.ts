import type {Database} from '@/persistence/Database';
import type {Sql} from '@/persistence/Sql';

/** Few enough that a commit waiting its turn is not late. */
const ROWS_PER_TURN = 2000;

/** Removes the job at once, and leaves its rows and journal to `finishPurges`. */
export const deleteJobRecord = async (sql: Sql, id: string) => {
  await sql.run('INSERT INTO purges SELECT key FROM jobs WHERE id = ?', [id]);
  await sql.run('DELETE FROM jobs WHERE id = ?', [id]);
};

const deleteSome = (sql: Sql, table: string, order: string, jobKey: number) =>
  sql.run(
    `DELETE FROM ${table} WHERE jobKey = ? AND ${order} <
       (SELECT min(${order}) FROM ${table} WHERE jobKey = ?) + ${ROWS_PER_TURN}`,
    [jobKey, jobKey],
  );

/** False when there was nothing left to do. */
const purgeSome = async (sql: Sql) => {
  const jobKey = await sql.value<number>('SELECT jobKey FROM purges LIMIT 1');
  if (jobKey === undefined) return false;
  const deleted =
    (await deleteSome(sql, 'readings', 'seq', jobKey)) ||
    (await deleteSome(sql, 'journal', 'block', jobKey));
  if (!deleted) await sql.run('DELETE FROM purges WHERE jobKey = ?', [jobKey]);
  return true;
};

/** Also runs at start-up, in case the app died halfway. */
export const finishPurges = async (database: Database) => {
  let purged = false;
  while (await database.writeQuietly(purgeSome)) purged = true;
  // The write-ahead log still holds old copies of the pages.
  if (purged)
    await database.read(sql => sql.all('PRAGMA wal_checkpoint(TRUNCATE)'));
};
