import { formatDecimal } from '../../src/values/decimal';
import { addClient, addEntry, addJob, setPro } from '../support/records';
import { createTestLedger } from '../support/testLedger';

/** Saves entries given as { client?, job?, type, minor, date, refund?, category? }. */
export async function createReportLedger(entries) {
  const { ledger } = await createTestLedger();
  await setPro(ledger, true);
  const clientIds = {};
  const jobIds = {};
  for (const entry of entries) {
    const {
      client = 'Anna Rossi',
      job = 'Boiler',
      type,
      date,
      category = '',
      refund = false,
    } = entry;
    clientIds[client] ??= await addClient(ledger, { name: client });
    jobIds[job] ??= await addJob(ledger, { title: job, clientId: clientIds[client] });
    const amount = formatDecimal(entry.minor, 2);
    await addEntry(ledger, { jobId: jobIds[job], type, amount, date, category, isRefund: refund });
  }
  return { ledger, jobIds };
}
