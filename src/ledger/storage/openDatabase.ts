import { copyDatabase, openConnection, type Connection } from '../../db/connection';
import { applyMigrations, getSchemaVersion } from '../../db/migrate';
import { MIGRATIONS } from '../../db/migrations';
import type { Ports } from '../../ports';
import type { FilePort } from '../../ports/files';
import { getDatabasePath, getPhotoDirectory, getSafetyCopyPath } from './paths';
import { UnusableLedgerError } from './storageErrors';

const MIN_PAGE_BYTE_COUNT = 512;

async function saveSafetyCopy(files: FilePort, { db }: Connection, directory: string) {
  const path = getSafetyCopyPath(directory);
  await files.removePath(path);
  await files.removePath(`${path}-journal`);
  await copyDatabase(db, path);
}

/** Opens and migrates the database in `directory`. It never creates one. */
export async function openExistingDatabase(
  { database, files }: Pick<Ports, 'database' | 'files'>,
  directory: string,
  migrations = MIGRATIONS,
): Promise<Connection> {
  const path = getDatabasePath(directory);
  // SQLite can treat either case as a new database, and delete the write-ahead log beside it.
  if (!(await files.exists(path)) || (await files.getByteCount(path)) < MIN_PAGE_BYTE_COUNT) {
    throw new UnusableLedgerError('damaged', 'database file is missing or shorter than a page');
  }

  const connection = await openConnection(database, path);
  try {
    const schemaVersion = await getSchemaVersion(connection);
    const detail = `schemaVersion=${schemaVersion}`;
    if (schemaVersion < 1) throw new UnusableLedgerError('damaged', detail);
    if (schemaVersion > migrations.length) throw new UnusableLedgerError('newer', detail);
    if (schemaVersion < migrations.length) {
      await saveSafetyCopy(files, connection, directory);
      await applyMigrations(connection, migrations);
    }
    await files.makeDirectory(getPhotoDirectory(directory));
    return connection;
  } catch (error) {
    await connection.client.close();
    throw error;
  }
}
