import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDriver, SqlRow, SqlValue } from '../src/types/sql';

/** Where the bytes of the database are kept between runs. */
export interface DatabaseFile {
  readBytes(): Promise<Uint8Array | undefined>;
  writeBytes(bytes: Uint8Array): Promise<void>;
}

/** The benchmark reports these spans apart from the app's time. */
export const STAND_IN_MEASURE = 'database stand-in';

async function measureStandIn<Result>(task: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await task();
  performance.measure(STAND_IN_MEASURE, { start });
  return result;
}

function selectRows(database: Database, sql: string, parameters?: SqlValue[]): SqlRow[] {
  const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
  return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

/** Runs SQLite in memory, and writes the whole database to `file` after each commit. */
export function createSqlJsDriver(sqlJs: SqlJsStatic, file: DatabaseFile): SqlDriver {
  const loadDatabase = () => measureStandIn(async () => new sqlJs.Database(await file.readBytes()));

  return {
    async open() {
      let database = await loadDatabase();
      const connectionPragmas: string[] = [];

      async function saveDatabase() {
        try {
          await measureStandIn(() => file.writeBytes(database.export()));
        } catch (error) {
          // A commit that did not reach the file must not stay visible in memory.
          database.close();
          database = await loadDatabase();
          throw error;
        } finally {
          // Both export() and reloading open a new connection, which has the default pragmas.
          for (const pragma of connectionPragmas) database.run(pragma);
        }
      }

      return {
        async execute(sql, parameters) {
          const rows = selectRows(database, sql, parameters);
          if (/^PRAGMA (?!user_version)/.test(sql)) connectionPragmas.push(sql);
          if (sql === 'COMMIT' || sql === 'VACUUM') await saveDatabase();
          return rows;
        },
        close: () => database.close(),
      };
    },
  };
}
