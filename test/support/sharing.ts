import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { insertRows } from '../../src/db/insertRows';
import { entries, settings } from '../../src/db/schema';
import { createRecordIdentity } from '../../src/ledger/records';
import { TEST_TODAY } from './nodePorts';

export const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
export const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

export const ENTRIES_HEADER =
  'date,job,client,project,type,description,category,quantity,unit_cost,amount,currency';

/** Returns one object per row, keyed by header. */
export function parseCsv(bytes, delimiter = ',') {
  return parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });
}

/** Returns the parsed rows of each CSV file in the zip, keyed by file name. */
export function parseCsvZip(zipPath) {
  const files = Object.entries(unzipSync(readFileSync(zipPath)));
  return Object.fromEntries(files.map(([fileName, bytes]) => [fileName, parseCsv(bytes)]));
}

/** Adds income entries of 1.00 each, described as "Visit 1", "Visit 2" and so on. */
export function addCharges(ledger, jobId, entryCount) {
  return ledger.write((context) => {
    const rows = Array.from({ length: entryCount }, (_, index) => ({
      ...createRecordIdentity(context),
      jobId,
      type: 'income',
      amountMinor: 100,
      isRefund: false,
      date: TEST_TODAY,
      description: `Visit ${index + 1}`,
      searchText: `visit ${index + 1}`,
    }));
    return insertRows(context.db, entries, rows);
  });
}

export function setBusinessDetails(ledger, details) {
  return ledger.write(({ db }) => db.update(settings).set(details));
}
