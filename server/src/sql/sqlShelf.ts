import type {Shelf} from '../api/apiTypes';
import type {Db} from './tables';
import {upsertRecords} from './upsertRecords';

/** `db` is a transaction that holds the user's row. */
export const sqlShelf = (db: Db, userId: string, revision: number): Shelf => {
  const records = db.selectFrom('records').where('userId', '=', userId);
  const whole = records.select(['type', 'id', 'parentId', 'body', 'revision']);
  let latest = revision;

  return {
    revision,

    find: async (type, ids) =>
      ids.length === 0
        ? []
        : whole.where('type', '=', type).where('id', 'in', ids).execute(),

    fieldsInUse: async ids => {
      if (ids.length === 0) return [];
      const jobs = await records
        .select('parentId')
        .distinct()
        .where('type', '=', 'jobs')
        .where('parentId', 'in', ids)
        .execute();
      return jobs.map(({parentId}) => parentId!);
    },

    put: async changes => {
      if (changes.length === 0) return;
      const stored = await upsertRecords(db, userId, latest, changes);
      if (!stored) return;
      latest += changes.length;
      await db
        .updateTable('users')
        .set({revision: latest})
        .where('id', '=', userId)
        .execute();
    },

    emptyJobs: async ids => {
      if (ids.length === 0) return;
      await db
        .deleteFrom('records')
        .where('userId', '=', userId)
        .where('parentId', 'in', ids)
        .where('type', '<>', 'jobs')
        .execute();
    },

    after: (since, limit, notFrom = '') =>
      whole
        .where('revision', '>', since)
        .where(is => is('origin', 'is', null).or('origin', '<>', notFrom))
        .orderBy('revision')
        .limit(limit)
        .execute(),

    callsOf: async id => {
      const tablet = await db
        .selectFrom('tablets')
        .select('calls')
        .where(is => is.and({userId, id}))
        .executeTakeFirst();
      return tablet?.calls ?? 0;
    },

    setCalls: async (id, calls) => {
      await db
        .insertInto('tablets')
        .values({userId, id, calls})
        .onConflict(conflict =>
          conflict.columns(['userId', 'id']).doUpdateSet({calls}),
        )
        .execute();
    },
  };
};
