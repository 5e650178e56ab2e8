import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../../types/sql';

export const sqliteDriver: SqlDriver = {
  async open() {
    // op-sqlite's default iOS directory is backed up. On Android, the manifest turns backup off.
    const location = `${DocumentDirectoryPath}/database`;
    await mkdir(location, { NSURLIsExcludedFromBackupKey: true });

    const database = open({ name: 'isopleth.sqlite', location });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: () => database.close(),
    };
  },
};
