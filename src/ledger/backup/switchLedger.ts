import { entitlementCache } from '../../db/schema';
import type { Ledger, LedgerPorts } from '../Ledger';
import { requireRow } from '../records';
import { openExistingDatabase } from '../storage/openDatabase';
import { writePointer, type LedgerSelection } from '../storage/pointer';

/** Activates another ledger directory, atomically. Pro belongs to the device, so it carries over. */
export function switchLedger(
  ledger: Ledger,
  ports: LedgerPorts,
  selection: LedgerSelection,
): Promise<void> {
  return ledger.switchStorage(async ({ db }) => {
    const directory = selection.activeDirectory;
    const entitlement = requireRow(await db.select().from(entitlementCache));
    const connection = await openExistingDatabase(ports, directory);
    try {
      await connection.db.update(entitlementCache).set(entitlement);
      await writePointer(ports.files, selection);
      return { connection, directory };
    } catch (error) {
      await connection.client.close();
      throw error;
    }
  });
}
