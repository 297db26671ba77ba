import { openAsync, type DB } from '@op-engineering/op-sqlite';
import type { DatabasePort } from '../src/ports/database';
import { splitPath } from '../src/ports/files';

/**
 * op-sqlite calls sqlite3_interrupt before it closes, which aborts SQLite's final checkpoint. Without
 * an explicit checkpoint, committed transactions would exist only in the write-ahead log.
 */
async function closeDatabase(database: DB): Promise<void> {
  // A failed checkpoint loses nothing: the log remains, and the next open recovers it.
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
  await database.closeAsync();
}

export const phoneDatabase: DatabasePort = {
  async openClient(path) {
    const { parentPath, name } = splitPath(path);
    // An absolute `location` replaces the default directory, which iCloud backs up.
    const database = await openAsync({ name, location: parentPath });
    return {
      execute: (sql, params = []) => database.execute(sql, params),
      executeRaw: (sql, params = []) => database.executeRaw(sql, params),
      close: () => closeDatabase(database),
    };
  },
};
