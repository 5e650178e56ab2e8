import type { SqlConnection, SqlDriver, SqlValue } from '../types/sql';
import { createTaskQueue } from '../utils/taskQueue';
import { MIGRATIONS } from './migrations';

export type Statement = [sql: string, parameters?: SqlValue[]];

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`user_version ${version} is newer than the supported version ${MIGRATIONS.length}.`);
  }
}

/** The last two keep deleted and temporary patient data off the disk. */
const PRAGMAS = ['foreign_keys = ON', 'secure_delete = ON', 'temp_store = MEMORY'];

/**
 * Opens and migrates the database on first use; a failed attempt is repeated by the next call.
 * Calls run one at a time, so none lands inside another's transaction.
 */
export function createDatabase(driver: SqlDriver) {
  const enqueue = createTaskQueue();
  let connection: SqlConnection | null = null;
  const getConnection = async () => (connection ??= await openConnection(driver));

  return {
    runQuery: <Row>(...statement: Statement) =>
      enqueue(async () => (await (await getConnection()).execute(...statement)) as Row[]),
    runTransaction: (statements: Statement[]) =>
      enqueue(async () => executeTransaction(await getConnection(), statements)),
  };
}

async function openConnection(driver: SqlDriver): Promise<SqlConnection> {
  const connection = await driver.open();
  try {
    for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
    await migrateSchema(connection);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) throw new NewerSchemaError(version);
  if (version === MIGRATIONS.length) return;

  const pendingSql = [
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await executeTransaction(
    connection,
    pendingSql.map(sql => [sql]),
  );
}

async function executeTransaction(connection: SqlConnection, statements: Statement[]) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    for (const statement of statements) await connection.execute(...statement);
    await connection.execute('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
