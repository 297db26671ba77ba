import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { exportRecords } from '../../src/ledger/export/exportRecords';
import { changeCurrency } from '../../src/ledger/settings/currencyChange';
import { TEST_TODAY } from '../support/nodePorts';
import { addEntry, addJob } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import cases from './currency-changes.json';

test.each(cases)(
  '$amount through $currencies exports as $exported',
  async ({ amount, currencies, exported }) => {
    const [initialCode, ...laterCodes] = currencies;
    const { ledger, ports } = await createTestLedger({ currencyCode: initialCode });
    await addEntry(ledger, { jobId: await addJob(ledger), amount });

    for (const code of laterCodes) await ledger.write(changeCurrency, code);

    const range = { from: TEST_TODAY, to: TEST_TODAY };
    const { path } = await exportRecords(ledger, ports, { dataset: 'entries', range });
    expect(parse(readFileSync(path), { bom: true, columns: true })).toMatchObject([
      { amount: exported, currency: currencies.at(-1) },
    ]);
  },
);
