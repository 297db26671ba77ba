import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { sql } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { completeOnboarding } from '../../src/ledger/settings/commands';
import { openLedger } from '../../src/ledger/storage/openLedger';
import { createNodePorts } from './nodePorts';

const RECORD_TABLES = [
  'clients',
  'projects',
  'jobs',
  'entries',
  'daily_totals',
  'notes',
  'photo_refs',
  'settings',
];

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(`${tmpdir()}/job-ledger-`);
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Opens an onboarded ledger on a real SQLite file. */
export async function createTestLedger({ currencyCode = 'EUR' } = {}) {
  const ports = createNodePorts(createTemporaryDirectory());
  const ledger = await openLedger(ports);
  onTestFinished(() => ledger.close());
  await ledger.write(completeOnboarding, { currencyCode, dateFormat: 'DMY' });
  return { ledger, ports };
}

/** Returns every row of every record table, keyed by table name. */
export function dumpRecords(ledger) {
  return ledger.read(async ({ db }) => {
    const rowsByTable = {};
    for (const table of RECORD_TABLES)
      rowsByTable[table] = await db.all(sql.raw(`select * from ${table} order by 1`));
    return rowsByTable;
  });
}
