import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDriver, SqlRow, SqlValue } from '../src/types/sql';

/** Where the bytes of the database are kept between runs. */
export interface DatabaseFile {
  readBytes(): Promise<Uint8Array | undefined>;
  writeBytes(bytes: Uint8Array): Promise<void>;
}

/** Wraps each load and save of the whole file, so that the caller can time it. */
export type FileTimer = <Result>(task: () => Promise<Result>) => Promise<Result>;

function selectRows(database: Database, sql: string, parameters?: SqlValue[]): SqlRow[] {
  const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
  return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

/** Runs SQLite in memory, and writes the whole database to `file` after each commit. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  file: DatabaseFile,
  timeTask: FileTimer = task => task(),
): SqlDriver {
  const loadDatabase = () => timeTask(async () => new sqlJs.Database(await file.readBytes()));

  return {
    async open() {
      let database = await loadDatabase();
      const connectionPragmas: string[] = [];

      async function saveDatabase() {
        try {
          await timeTask(() => file.writeBytes(database.export()));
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
