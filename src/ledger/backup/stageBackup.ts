import { MIGRATIONS } from '../../db/migrations';
import { scaleProgress, throwIfAborted, type TaskOptions } from '../../values/task';
import { createStagingDirectory } from '../storage/directories';
import { getDatabasePath, getMediaDirectory } from '../storage/paths';
import { ignoreCleanupError } from '../storage/storageErrors';
import type { BackupPorts } from './backupPorts';
import { extractArchive } from './extractArchive';
import { assertWithinLimits, createSpaceError, MAX_BACKUP_BYTE_COUNT } from './limits';
import { MANIFEST_FILE_NAME } from './manifest';
import type { RecordCounts } from './recordCounts';
import { verifyAndMigrateDatabase } from './verifyDatabase';

/** A verified backup, extracted into a ledger directory that is not active yet. */
export interface StagedBackup {
  directory: string;
  createdAt: string;
  counts: RecordCounts;
}

/** Does not touch the active ledger. On failure it leaves no staging directory behind. */
export async function stageBackup(
  ports: BackupPorts,
  zipPath: string,
  options: TaskOptions = {},
  migrations = MIGRATIONS,
): Promise<StagedBackup> {
  const { files } = ports;
  const directory = await createStagingDirectory(ports);
  try {
    // Extracting into the media directory puts every photo at its final path.
    const outputDirectory = getMediaDirectory(directory);
    const extraction = { zipPath, outputDirectory, maxSchemaVersion: migrations.length };
    const manifest = await extractArchive(ports, extraction, scaleProgress(options, 0, 0.9));
    await files.removePath(`${outputDirectory}/${MANIFEST_FILE_NAME}`);
    await files.moveFile(getDatabasePath(outputDirectory), getDatabasePath(directory));

    await verifyAndMigrateDatabase(ports, directory, manifest, migrations);
    throwIfAborted(options.signal);
    options.onProgress?.(1);
    return { directory, createdAt: manifest.createdAt, counts: manifest.counts };
  } catch (error) {
    await files.removePath(directory).catch(ignoreCleanupError);
    throw error;
  }
}

/** Shows the system file picker. Resolves to null if the user cancels it. */
export async function pickAndStageBackup(
  ports: BackupPorts,
  options?: TaskOptions,
): Promise<StagedBackup | null> {
  const { files, documents } = ports;
  const maxByteCount = Math.min(MAX_BACKUP_BYTE_COUNT, await files.getFreeByteCount());
  const picked = await documents.pickDocument({ maxByteCount });
  if (picked.outcome === 'cancelled') return null;
  if (picked.outcome === 'tooLarge') {
    assertWithinLimits([picked]);
    // The picker's copy and the extracted files exist at the same time.
    throw createSpaceError(2 * picked.byteCount);
  }
  try {
    return await stageBackup(ports, picked.path, options);
  } finally {
    await files.removePath(picked.path).catch(ignoreCleanupError);
  }
}
