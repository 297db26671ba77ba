import { expect, test } from 'vitest';
import { saveBackup } from '../../src/ledger/backup/saveBackup';
import { dismissBackupReminder, isBackupReminderDue } from '../../src/ledger/backup/status';
import { addDays } from '../../src/values/day';
import { TEST_TODAY } from '../support/nodePorts';
import { addClient } from '../support/records';
import { createTestLedger } from '../support/testLedger';

/** Days are counted from TEST_TODAY. */
async function createReminderLedger() {
  const { ledger, ports } = await createTestLedger();
  const setDay = (dayCount) =>
    ports.device.setCurrentTime(`${addDays(TEST_TODAY, dayCount)}T12:00:00`);
  function isDueOnDay(dayCount) {
    setDay(dayCount);
    return ledger.read(isBackupReminderDue);
  }
  return { ledger, ports, setDay, isDueOnDay };
}

test('it is due 14 days after the first change, whatever changed since', async () => {
  const { ledger, setDay, isDueOnDay } = await createReminderLedger();
  await addClient(ledger);
  setDay(10);
  await addClient(ledger);

  expect([await isDueOnDay(13), await isDueOnDay(14)]).toEqual([false, true]);
});

test('it is never due on a ledger without records', async () => {
  const { isDueOnDay } = await createReminderLedger();

  expect(await isDueOnDay(100)).toBe(false);
});

test('it is never due while nothing has changed since the backup', async () => {
  const { ledger, ports, isDueOnDay } = await createReminderLedger();
  await addClient(ledger);
  await saveBackup(ledger, ports);

  expect(await isDueOnDay(100)).toBe(false);
});

test('a change made while the backup was being saved counts as not backed up', async () => {
  const { ledger, ports, isDueOnDay } = await createReminderLedger();
  ports.documents.saveDocument = () => addClient(ledger).then(() => 'saved');
  await saveBackup(ledger, ports);

  expect(await isDueOnDay(14)).toBe(true);
});

test('a dismissal hides it for 14 days', async () => {
  const { ledger, setDay, isDueOnDay } = await createReminderLedger();
  await addClient(ledger);
  setDay(20);
  await ledger.writeMetadata(dismissBackupReminder);

  expect([await isDueOnDay(33), await isDueOnDay(34)]).toEqual([false, true]);
});
