import {randomUUID} from 'node:crypto';

import pg from 'pg';

import {clientOf} from '@testing/backupClient';
import {afterThisTest, newDataFolder} from '@testing/backupServer';
import {createServer} from '../src/createServer';
import {readSettings} from '../src/settings';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const administer = async statement => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

const newPostgres = async () => {
  const name = `test_${randomUUID().slice(-12)}`;
  await administer(`CREATE DATABASE ${name}`);
  afterThisTest(() => administer(`DROP DATABASE ${name}`));
  return {DATABASE_URL: new URL(name, TEST_DATABASE_URL).href};
};

/** Each kind of database, and how to get the settings for an empty one. */
export const DATABASES = [
  ['SQLite', async () => ({DATA_DIR: newDataFolder()})],
  ...(TEST_DATABASE_URL ? [['PostgreSQL', newPostgres]] : []),
];

export const listen = async environment => {
  const server = await createServer(readSettings(environment));
  afterThisTest(() => server.close());
  return clientOf({baseURL: await server.listen({host: '127.0.0.1', port: 0})});
};
