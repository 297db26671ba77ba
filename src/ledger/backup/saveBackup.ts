import { toLocalDay } from '../../values/day';
import { scaleProgress, throwIfAborted, type TaskOptions } from '../../values/task';
import type { Ledger } from '../Ledger';
import { ignoreCleanupError } from '../storage/storageErrors';
import { ZIP_MIME_TYPE } from '../zipFormat';
import { BackupError } from './BackupError';
import type { BackupPorts } from './backupPorts';
import { stageBackup } from './stageBackup';
import { recordBackup } from './status';
import { writeArchive } from './writeArchive';

/** Puts the file through every check that a restore makes. */
async function verifyBackup(ports: BackupPorts, zipPath: string, options: TaskOptions) {
  try {
    const { directory } = await stageBackup(ports, zipPath, options);
    await ports.files.removePath(directory);
  } catch (error) {
    const isContentError =
      error instanceof BackupError && !['insufficientSpace', 'tooLarge'].includes(error.code);
    throw isContentError ? new BackupError('verificationFailed', error.params) : error;
  }
}

/** Creates and verifies a backup, then offers it in the system save dialog. */
export async function saveBackup(
  ledger: Ledger,
  ports: BackupPorts,
  options: TaskOptions = {},
): Promise<'saved' | 'cancelled'> {
  const { files, device, documents } = ports;
  const outputDirectory = `${files.cacheDirectory}/backup-${device.createId()}`;
  const snapshotDirectory = `${outputDirectory}/snapshot`;
  const zipPath = `${outputDirectory}/job-ledger-backup-${toLocalDay(device.getCurrentTime())}.zip`;
  const changeCount = ledger.getChangeCount();
  try {
    await files.makeDirectory(snapshotDirectory);
    const request = { zipPath, snapshotDirectory };
    await ledger.read(writeArchive, ports, request, scaleProgress(options, 0, 0.5));
    await files.removePath(snapshotDirectory);
    await verifyBackup(ports, zipPath, scaleProgress(options, 0.5, 1));
    throwIfAborted(options.signal);

    const outcome = await documents.saveDocument({ path: zipPath, mimeType: ZIP_MIME_TYPE });
    if (outcome === 'saved') {
      await ledger.writeMetadata((context) =>
        recordBackup(context, { hasLaterChanges: ledger.getChangeCount() > changeCount }),
      );
    }
    return outcome;
  } finally {
    await files.removePath(outputDirectory).catch(ignoreCleanupError);
  }
}
