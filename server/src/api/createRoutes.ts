import {RECORD_TYPES} from '@/model/sync/protocol';
import {syncQuery} from '@/schemas/backupCalls';
import {ApiError, parseRequest} from './ApiError';
import type {ApiParts, Call, Shelf} from './apiTypes';
import {login} from './login';
import {pull} from './pull';
import {push} from './push';

type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** Gives JSON, or nothing for a 204. Throws `ApiError`. */
  answer(call: Call): Promise<string | void>;
};

const signedOut = () =>
  new ApiError(
    'signed_out',
    'The bearer token is missing or no longer works. Sign in.',
    {
      'www-authenticate': 'Bearer',
    },
  );

/** The five calls, free of any HTTP library or database. */
export const createRoutes = (parts: ApiParts): Route[] => {
  const {storage, secrets} = parts;

  const identify = async ({authorization = ''}: Call) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
    const tokenHash = secrets.digest(token);
    const userId = await storage.ownerOfToken(tokenHash);
    if (!userId) throw signedOut();
    return {userId, tokenHash};
  };

  const sync = async (
    call: Call,
    work: (shelf: Shelf, since: number, tablet?: string) => Promise<string>,
  ) => {
    const {userId} = await identify(call);
    const {since, tablet, calls} = parseRequest(syncQuery, call.query);
    const reply = await storage.withShelf(userId, async shelf => {
      const answered = tablet ? await shelf.callsOf(tablet) : calls;
      if (since > shelf.revision || calls > answered) {
        throw new ApiError(
          'history_lost',
          'This server holds less than you have seen. Send everything again, and pull from the start.',
        );
      }
      // A repeated call, or one that the network delayed, is not counted again.
      if (tablet && calls === answered) await shelf.setCalls(tablet, calls + 1);
      return work(shelf, since, tablet);
    });
    if (reply === undefined) throw signedOut();
    return reply;
  };

  return [
    {
      method: 'POST',
      url: '/auth/login',
      answer: async call => JSON.stringify(await login(parts, call)),
    },
    {
      method: 'POST',
      url: '/auth/logout',
      answer: async call =>
        storage.removeToken((await identify(call)).tokenHash),
    },
    ...RECORD_TYPES.map((type): Route => ({
      method: 'PUT',
      url: `/sync/${type}`,
      answer: call =>
        sync(call, async (shelf, _since, tablet) =>
          JSON.stringify(await push(shelf, type, call.body, tablet)),
        ),
    })),
    {method: 'GET', url: '/sync', answer: call => sync(call, pull)},
    {
      method: 'DELETE',
      url: '/account',
      answer: async call => storage.removeUser((await identify(call)).userId),
    },
  ];
};
