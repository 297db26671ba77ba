import { entitlementCache } from '../../db/schema';
import type { Ledger, LedgerPorts } from '../Ledger';
import { getEntitlement } from '../plan/rules';
import { openExistingDatabase } from '../storage/openDatabase';
import { writePointer, type LedgerSelection } from '../storage/pointer';

/** Activates another ledger directory, atomically. Pro belongs to the device, so it carries over. */
export function switchLedger(
  ledger: Ledger,
  ports: LedgerPorts,
  selection: LedgerSelection,
): Promise<void> {
  return ledger.switchStorage(async (context) => {
    const directory = selection.activeDirectory;
    const entitlement = await getEntitlement(context);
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
