import { sql } from 'drizzle-orm';
import { copyDatabase, runWithConnection, type Connection } from '../../db/connection';
import { getSchemaVersion } from '../../db/migrate';
import { entitlementCache } from '../../db/schema';
import { scaleProgress, type TaskOptions } from '../../values/task';
import type { ReadContext } from '../context';
import {
  DATABASE_FILE_NAME,
  getDatabasePath,
  getMediaDirectory,
  PHOTO_DIRECTORY_NAME,
} from '../storage/paths';
import { listStoredPhotos, trashOrphanPhotos } from '../storage/sweep';
import type { BackupPorts } from './backupPorts';
import { assertFreeSpace, assertWithinLimits, sumByteCounts } from './limits';
import { FORMAT_HEADER, hashFiles, MANIFEST_FILE_NAME, type Manifest } from './manifest';
import { countRecords } from './recordCounts';
import { recordBackup } from './status';

interface ArchiveRequest {
  zipPath: string;
  /** An existing, empty directory for the snapshot and the manifest. */
  snapshotDirectory: string;
}

/** Erases the Pro status from the snapshot, and returns the manifest fields that describe it. */
async function finalizeSnapshot(connection: Connection, createdAt: string) {
  const { db, client } = connection;
  await client.execute('PRAGMA secure_delete = ON');
  await db.delete(entitlementCache);
  await db.run(sql`insert into ${entitlementCache} (id) values (1)`);
  await recordBackup({ db, now: createdAt }, { hasLaterChanges: false });
  // A file in WAL mode cannot be opened from a read-only location.
  await client.execute('PRAGMA journal_mode = DELETE');
  return {
    schemaVersion: await getSchemaVersion(connection),
    createdAt,
    counts: await countRecords(connection),
  };
}

/** Runs as one read, so that the snapshot and the photos are of the same moment. */
export async function writeArchive(
  context: ReadContext,
  { database, device, archives }: BackupPorts,
  { zipPath, snapshotDirectory }: ArchiveRequest,
  options: TaskOptions,
): Promise<void> {
  const { db, files, directory } = context;
  const photoFiles = await listStoredPhotos(files, directory);
  const databaseFile = { byteCount: await files.getByteCount(getDatabasePath(directory)) };
  const sourceFiles = [databaseFile, ...photoFiles];
  assertWithinLimits(sourceFiles);
  // The zip, and the copy that is extracted to verify it.
  await assertFreeSpace(files, 2 * sumByteCounts(sourceFiles));

  const snapshotPath = getDatabasePath(snapshotDirectory);
  await copyDatabase(db, snapshotPath);
  const snapshotFields = await runWithConnection(database, snapshotPath, (connection) =>
    finalizeSnapshot(connection, device.getCurrentTime().toISOString()),
  );

  const mediaDirectory = getMediaDirectory(directory);
  const storedNames = photoFiles.map(({ name }) => name);
  const referencedNames = await trashOrphanPhotos(context, storedNames);
  const photoPaths = referencedNames.map((name) => `${PHOTO_DIRECTORY_NAME}/${name}`);
  const manifest: Manifest = {
    ...FORMAT_HEADER,
    ...snapshotFields,
    sha256ByPath: {
      ...(await hashFiles(files, snapshotDirectory, [DATABASE_FILE_NAME])),
      ...(await hashFiles(files, mediaDirectory, photoPaths, scaleProgress(options, 0.1, 0.4))),
    },
  };
  const manifestPath = `${snapshotDirectory}/${MANIFEST_FILE_NAME}`;
  await files.writeText(manifestPath, JSON.stringify(manifest, null, 2));

  const sourceDirectories = [snapshotDirectory, mediaDirectory];
  await archives.createZip(sourceDirectories, zipPath, scaleProgress(options, 0.4, 1));
}
