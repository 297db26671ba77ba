import { runWithConnection } from '../../db/connection';
import { applyMigrations } from '../../db/migrate';
import { settings } from '../../db/schema';
import type { Ledger, LedgerPorts } from '../Ledger';
import { getSettings } from '../settings/queries';
import { createStagingDirectory } from '../storage/directories';
import { getDatabasePath } from '../storage/paths';
import { removeTemporaryFiles, type SweepPorts } from '../storage/sweep';
import { switchLedger } from './switchLedger';

/**
 * Switches to a new, empty ledger and removes every other, keeping only Pro and the language.
 * Deleting rows instead would leave their text in free pages and in the write-ahead log.
 */
export async function deleteAllData(
  ledger: Ledger,
  ports: LedgerPorts & SweepPorts,
): Promise<void> {
  await removeTemporaryFiles(ports);
  const { language } = await ledger.read(getSettings);
  const directory = await createStagingDirectory(ports);
  await runWithConnection(ports.database, getDatabasePath(directory), async (connection) => {
    await applyMigrations(connection);
    await connection.db.update(settings).set({ language });
  });
  await switchLedger(ledger, ports, { activeDirectory: directory, replacedDirectory: null });
}
