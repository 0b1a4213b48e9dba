import pLimit from 'p-limit';

import type {
  Revised,
  Shelf,
  Storage,
  User,
} from '../../../server/src/api/apiTypes';

const memoryShelf = () => {
  /** In revision order, since a changed record is taken out and put at the end. */
  const records = new Map<string, Revised>();
  const tablets = new Map<string, number>();
  const where = (test: (record: Revised) => boolean) =>
    [...records.values()].filter(test);
  const childrenOf = (ids: string[]) =>
    where(({parentId}) => ids.includes(parentId ?? ''));

  const shelf: Shelf = {
    revision: 0,
    find: async (type, ids) => ids.flatMap(id => records.get(type + id) ?? []),
    fieldsInUse: async ids =>
      childrenOf(ids).flatMap(({type, parentId}) =>
        type === 'jobs' ? parentId! : [],
      ),
    put: async changes => {
      for (const change of changes) {
        const key = change.type + change.id;
        if (records.get(key)?.body === change.body) continue;
        records.delete(key);
        records.set(key, {...change, revision: ++shelf.revision});
      }
    },
    emptyJobs: async ids => {
      for (const {type, id} of childrenOf(ids)) {
        if (type !== 'jobs') records.delete(type + id);
      }
    },
    after: async (since, limit, notFrom) =>
      where(
        ({revision, origin}) => revision > since && origin !== notFrom,
      ).slice(0, limit),
    callsOf: async tablet => tablets.get(tablet) ?? 0,
    setCalls: async (tablet, calls) => void tablets.set(tablet, calls),
  };
  return shelf;
};

export const memoryStorage = (): Storage => {
  const users = new Map<string, User & {shelf: Shelf}>();
  const tokens = new Map<string, string>();
  const attempts = new Map<string, {count: number; endsAt: number}>();
  const inTurn = pLimit(1);
  const withEmail = (email: string) =>
    [...users.values()].find(user => user.email === email);

  return {
    addUser: async user => {
      if (withEmail(user.email)) return false;
      users.set(user.id, {...user, shelf: memoryShelf()});
      return true;
    },
    findUser: async email => withEmail(email),
    removeUser: async id => void users.delete(id),
    addToken: async (hash, userId) => void tokens.set(hash, userId),
    ownerOfToken: async hash => users.get(tokens.get(hash) ?? '')?.id,
    removeToken: async hash => void tokens.delete(hash),
    countAttempt: async (key, now, windowMs) => {
      const last = attempts.get(key);
      const open =
        last && last.endsAt > now ? last : {count: 0, endsAt: now + windowMs};
      const counted = {...open, count: open.count + 1};
      attempts.set(key, counted);
      return counted;
    },
    forgetAttempts: async key => void attempts.delete(key),
    withShelf: (userId, work) =>
      inTurn(async () => {
        const user = users.get(userId);
        return user && work(user.shelf);
      }),
  };
};
