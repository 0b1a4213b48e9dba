import type {
  ColumnDefinitionBuilder,
  Generated,
  Kysely,
  Migration,
} from 'kysely';

import type {Revised, User} from '../api/apiTypes';

type Owned = {userId: string};

export type Db = Kysely<{
  users: User & {revision: Generated<number>};
  tokens: Owned & {hash: string};
  tablets: Owned & {id: string; calls: number};
  records: Owned & Revised;
  attempts: {key: string; count: number; endsAt: number};
}>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => required(column).primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  required(column).references('users.id').onDelete('cascade');

const accountsAndRecords = async ({schema}: Db) => {
  for (const statement of [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', column => required(column).unique())
      .addColumn('passwordHash', 'text', required)
      .addColumn('revision', 'bigint', column => required(column).defaultTo(0)),
    schema
      .createTable('tokens')
      .addColumn('hash', 'text', key)
      .addColumn('userId', 'text', owner),
    schema.createIndex('tokensByUser').on('tokens').column('userId'),
    schema
      .createTable('tablets')
      .addColumn('userId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('calls', 'bigint', required)
      .addPrimaryKeyConstraint('tabletsKey', ['userId', 'id']),
    schema
      .createTable('records')
      .addColumn('userId', 'text', owner)
      .addColumn('type', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('parentId', 'text')
      .addColumn('origin', 'text')
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('recordsKey', ['id', 'type', 'userId']),
    // The only index that starts with the user, so that no planner sorts a whole account to find a page.
    schema
      .createIndex('recordsInOrder')
      .on('records')
      .columns(['userId', 'revision']),
    schema
      .createIndex('recordsByParent')
      .on('records')
      .columns(['parentId', 'userId']),
    schema
      .createTable('attempts')
      .addColumn('key', 'text', key)
      .addColumn('count', 'integer', required)
      .addColumn('endsAt', 'bigint', required),
    schema.createIndex('attemptsByEnd').on('attempts').column('endsAt'),
  ]) {
    // Kysely migrates SQLite outside a transaction, so a start that was cut short must be repeatable.
    await statement.ifNotExists().execute();
  }
};

/** They run in the order of their names. Add to the end; never edit a released one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts_and_records': {up: accountsAndRecords},
};
