import { createDatabase } from '../../db/migrate';
import { MIGRATIONS, type Migration } from '../../db/migrations';
import { Ledger, type LedgerPorts } from '../Ledger';
import { getInitialDirectory, listLedgerDirectories } from './directories';
import { openExistingDatabase } from './openDatabase';
import { getDatabasePath } from './paths';
import { readPointer, writePointer } from './pointer';
import { diagnoseIoError, UnusableLedgerError } from './storageErrors';

/** Returns the directory. The pointer is written last, so it always names a complete database. */
async function createInitialLedger({ database, files }: LedgerPorts, migrations: Migration[]) {
  const directory = getInitialDirectory(files);
  if ((await listLedgerDirectories(files)).some((existing) => existing !== directory)) {
    throw new UnusableLedgerError('damaged', 'pointer file is missing');
  }
  await files.makeDirectory(directory);
  await createDatabase(database, getDatabasePath(directory), migrations);
  await writePointer(files, { activeDirectory: directory, replacedDirectory: null });
  return directory;
}

/** Opens the active ledger, or creates it on first launch. It removes no ledger file. */
export async function openLedger(ports: LedgerPorts, migrations = MIGRATIONS): Promise<Ledger> {
  try {
    const pointer = await readPointer(ports.files);
    const directory = pointer?.activeDirectory ?? (await createInitialLedger(ports, migrations));
    const connection = await openExistingDatabase(ports, directory, migrations);
    return new Ledger(ports, { connection, directory });
  } catch (error) {
    throw await diagnoseIoError(ports.files, error);
  }
}
