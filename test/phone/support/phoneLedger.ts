import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { completeOnboarding } from '../../../src/ledger/settings/commands';
import { openLedger } from '../../../src/ledger/storage/openLedger';

const rootDirectory = mkdtempSync(`${tmpdir()}/job-ledger-`);
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

export function createPorts() {
  return globalThis.createNodePorts(mkdtempSync(`${rootDirectory}/`));
}

/** Opens an empty EUR, DMY ledger on a real SQLite file. */
export async function createOnboardedLedger() {
  const ports = createPorts();
  const ledger = await openLedger(ports);
  await ledger.write(completeOnboarding, { currencyCode: 'EUR', dateFormat: 'DMY' });
  return { ledger, ports };
}
