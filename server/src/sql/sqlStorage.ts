import type {Storage} from '../api/apiTypes';
import {sqlShelf} from './sqlShelf';
import type {Db} from './tables';

export const sqlStorage = (db: Db): Storage => ({
  addUser: async user => {
    const added = await db
      .insertInto('users')
      .values(user)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    return added.length > 0;
  },

  findUser: email =>
    db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst(),

  removeUser: async id => {
    await db.deleteFrom('users').where('id', '=', id).execute();
  },

  addToken: async (hash, userId) => {
    await db.insertInto('tokens').values({hash, userId}).execute();
  },

  ownerOfToken: async hash => {
    const [token] = await db
      .selectFrom('tokens')
      .select('userId')
      .where('hash', '=', hash)
      .execute();
    return token?.userId;
  },

  removeToken: async hash => {
    await db.deleteFrom('tokens').where('hash', '=', hash).execute();
  },

  countAttempt: async (key, now, windowMs) => {
    await db.deleteFrom('attempts').where('endsAt', '<=', now).execute();
    return db
      .insertInto('attempts')
      .values({key, count: 1, endsAt: now + windowMs})
      .onConflict(conflict =>
        conflict
          .column('key')
          .doUpdateSet(sum => ({count: sum('attempts.count', '+', 1)})),
      )
      .returning(['count', 'endsAt'])
      .executeTakeFirstOrThrow();
  },

  forgetAttempts: async key => {
    await db.deleteFrom('attempts').where('key', '=', key).execute();
  },

  withShelf: (userId, work) =>
    db.transaction().execute(async transaction => {
      // A write that changes nothing takes the lock in both databases.
      const user = await transaction
        .updateTable('users')
        .set(({ref}) => ({revision: ref('revision')}))
        .where('id', '=', userId)
        .returning('revision')
        .executeTakeFirst();
      return user && work(sqlShelf(transaction, userId, user.revision));
    }),
});
