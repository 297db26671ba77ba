import { readFileSync } from 'node:fs';
import { createBackupFile } from '../../faults/support/backupFiles';
import { seedRecords } from '../../faults/support/seedRecords';

export async function pickBackupFile(app, buffer, buttonName = 'Choose a file') {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await chooser.setFiles({ name: 'download', mimeType: 'application/octet-stream', buffer });
}

export async function seedAndBackUp(ledger, ports) {
  await seedRecords(ledger);
  return readFileSync(await createBackupFile(ledger, ports));
}

export async function expectSeededTotals(app) {
  await app.openJob('Boiler repair');
  await app.expectTotals({ Income: '€100.00', Materials: '€37.50', Balance: '€40.00' });
}
