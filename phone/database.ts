import { openAsync } from '@op-engineering/op-sqlite';
import type { DatabasePort } from '../src/ports/database';
import { splitPath } from '../src/ports/files';

export const phoneDatabase: DatabasePort = {
  async openClient(path) {
    const { parentPath, name } = splitPath(path);
    // An absolute `location` replaces the default directory, which iCloud backs up.
    const database = await openAsync({ name, location: parentPath });
    return {
      execute: (sql, params = []) => database.execute(sql, params),
      executeRaw: (sql, params = []) => database.executeRaw(sql, params),
      close: () => database.closeAsync(),
    };
  },
};
