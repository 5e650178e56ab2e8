import initSqlJs from 'sql.js';
import { createMemoryFile } from '../../dev/automation/memoryFile';
import { createSqlJsDriver } from '../../dev/sqlJsDriver';
import { createSqlRepository } from '../../src/api/createSqlRepository';

/** Opens the real repository on SQLite. `onExecute` sees each statement first, and may throw. */
export async function openSqlRepository(file = createMemoryFile(), onExecute = () => undefined) {
  const driver = createSqlJsDriver(await initSqlJs(), file);
  return createSqlRepository({
    async open() {
      const connection = await driver.open();
      return {
        ...connection,
        async execute(sql, parameters) {
          await onExecute(sql, parameters, connection);
          return connection.execute(sql, parameters);
        },
      };
    },
  });
}
