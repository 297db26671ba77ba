import type { FilePort } from '../../ports/files';
import type { Ledger, LedgerPorts } from '../Ledger';
import { getSettings } from '../settings/queries';
import { removeStagingDirectory } from '../storage/directories';
import { ignoreCleanupError } from '../storage/storageErrors';
import type { StagedBackup } from './stageBackup';
import { switchLedger } from './switchLedger';

/** Keeps the replaced ledger, unless it is the empty one of a first launch. */
export async function restoreBackup(
  ledger: Ledger,
  ports: LedgerPorts,
  { directory }: StagedBackup,
): Promise<void> {
  const { onboarded } = await ledger.read(getSettings);
  await switchLedger(ledger, ports, {
    activeDirectory: directory,
    replacedDirectory: onboarded ? ledger.getDirectory() : null,
  });
}

/** Does nothing to a backup that has been restored. */
export function discardStagedBackup(files: FilePort, { directory }: StagedBackup): Promise<void> {
  return removeStagingDirectory(files, directory).catch(ignoreCleanupError);
}
