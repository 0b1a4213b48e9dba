import type {Inbox} from '@/model/sync/backupTypes';
import {countCall} from '@/persistence/backup/accountLink';
import {applyPulledDeletions} from '@/persistence/backup/pulledDeletions';
import {storePulledRecords} from '@/persistence/backup/pulledRecords';
import {JOBS_IN_CONFLICT, SENDABLE} from '@/persistence/backup/syncSql';
import type {Database} from '@/persistence/Database';
import {finishPurges} from '@/persistence/purge';
import {UNCLEAN_RECORDINGS} from '@/persistence/recordingStore';
import type {Sql} from '@/persistence/Sql';

const OBSTACLES = [
  UNCLEAN_RECORDINGS,
  JOBS_IN_CONFLICT,
  'tombstones',
  ...Object.values(SENDABLE),
];

const CURSOR_IF_CLEAR = `SELECT cursor FROM accountLink
  WHERE ${OBSTACLES.map(rows => `NOT EXISTS (SELECT 1 FROM ${rows})`).join(' AND ')}`;

const cursorIfClear = (sql: Sql) => sql.value<string>(CURSOR_IF_CLEAR);

export const createInbox = (database: Database): Inbox => ({
  cursor: () => database.read(cursorIfClear),

  isPartway: async () =>
    Boolean(
      await database.read(sql => sql.value('SELECT more FROM accountLink')),
    ),

  take: async page => {
    const taken = await database.writeQuietly(async sql => {
      // An edit or a Start may have come while the page was on its way.
      if ((await cursorIfClear(sql)) === undefined) return undefined;
      await storePulledRecords(sql, page);
      const goneJobIds = await applyPulledDeletions(sql, page);
      await sql.run('UPDATE accountLink SET cursor = ?, more = ?', [
        page.cursor,
        page.more,
      ]);
      await countCall(sql);
      return {goneJobIds};
    });
    if (taken?.goneJobIds.length) await finishPurges(database);
    return taken;
  },
});
