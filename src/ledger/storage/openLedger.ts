import { openConnection } from '../../db/connection';
import { applyMigrations } from '../../db/migrate';
import { Ledger, type LedgerPorts } from '../Ledger';
import { getDatabasePath, getPhotoDirectory } from './paths';

export async function openLedger(ports: LedgerPorts): Promise<Ledger> {
  const directory = `${ports.files.dataDirectory}/ledger`;
  await ports.files.makeDirectory(getPhotoDirectory(directory));
  const connection = await openConnection(ports.database, getDatabasePath(directory));
  await applyMigrations(connection);
  return new Ledger(ports, connection, directory);
}
