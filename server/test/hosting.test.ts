import map from 'lodash/map';
import times from 'lodash/times';

import {ANN} from '@testing/backupClient';
import {field, job, reading} from '@testing/backupRecords';
import {afterThisTest} from '@testing/backupServer';
import {readSettings} from '../src/settings';
import {openDb} from '../src/sql/openDb';
import {administer, DATABASES, listen} from './hosts';

describe.each(DATABASES)('%s', (name, create) => {
  let database;
  beforeEach(async () => void (database = await create()));
  const twoInstances = async () => [
    await listen(database),
    await listen(database),
  ];

  test('the cursor skips nothing while two instances are written to at once', async () => {
    // Two connections to one SQLite file would block each other in this one process.
    const [first, second = first] =
      name === 'SQLite' ? [await listen(database)] : await twoInstances();
    const reader = await first.signUp();
    const writers = [reader, second.withToken(reader.token)];
    const survey = job(field());
    const sent = [];
    const seen = [];

    let writing = 8;
    const writes = times(writing, async writer => {
      for (let push = 0; push < 10; push++) {
        const records = times(writer % 4 ? 1 : 200, seq =>
          reading(survey, seq),
        );
        sent.push(...map(records, 'id'));
        await writers[writer % 2].push('readings', records);
      }
    }).map(write => write.finally(() => writing--));
    for (let cursor = '', isLast = false; !isLast;) {
      isLast = writing === 0;
      const changes = await reader.pullAll(cursor);
      seen.push(...map(changes.readings, 'id'));
      cursor = changes.cursor;
    }
    await Promise.all(writes);
    expect(seen.sort()).toEqual(sent.sort());
  });

  test('ten wrong passwords lock an email on every instance, for 15 minutes', async () => {
    const instances = await twoInstances();
    const [server] = instances;
    const ann = await server.signUp();
    for (let guess = 0; guess < 10; guess++) {
      expect(
        (await instances[guess % 2].login({password: 'wrong'})).status,
      ).toBe(401);
    }
    const locked = await server.login();
    expect(locked.status).toBe(429);
    expect(Number(locked.headers['retry-after'])).toBeGreaterThan(600);
    expect((await ann.http.get('/sync')).status).toBe(200);

    const later = Date.now() + 15 * 60_000;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
    afterThisTest(() => clock.mockRestore());
    expect((await server.login()).status).toBe(200);
  });

  test.each([
    ['127.0.0.1', 401],
    ['', 429],
  ])(
    'with TRUST_PROXY "%s", the client after a flood from another gets %d',
    async (TRUST_PROXY, status) => {
      const server = await listen({...database, TRUST_PROXY});
      const from = (client, email) =>
        server.login({email}, {'X-Forwarded-For': `192.0.2.${client}`});
      await Promise.all(times(100, () => from(1, ANN.email)));
      expect((await from(1, 'bob@example.com')).status).toBe(429);
      expect((await from(2, 'bob@example.com')).status).toBe(status);
    },
  );

  test('no password or token is stored, and a deleted account leaves no row', async () => {
    const ann = await (await listen(database)).signUp();
    await ann.push('fields', [field()], {tablet: field().id});
    const db = await openDb(readSettings(database));
    afterThisTest(() => db.destroy());
    const dump = () =>
      Promise.all(
        ['users', 'tokens', 'tablets', 'records'].map(table =>
          db.selectFrom(table).selectAll().execute(),
        ),
      );

    const stored = await dump();
    expect(map(stored, 'length')).toEqual([1, 1, 1, 1]);
    expect(JSON.stringify(stored)).not.toMatch(
      new RegExp(`${ANN.password}|${ann.token}`),
    );
    await ann.http.delete('/account');
    expect((await dump()).flat()).toEqual([]);
  });

  if (name === 'PostgreSQL') {
    test('instances start together on an empty database, and outlive their connections', async () => {
      const [server] = await Promise.all(times(3, () => listen(database)));
      const log = jest.spyOn(console, 'error');
      afterThisTest(() => log.mockRestore());
      const noticed = new Promise(resolve => log.mockImplementation(resolve));
      await administer(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
         WHERE '/' || datname = '${new URL(database.DATABASE_URL).pathname}'`,
      );
      await noticed;
      expect((await server.login({create: true})).status).toBe(200);
    });
  }
});
