import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { describeError } from '../../src/i18n/errorText';
import { countRecords } from '../../src/ledger/backup/recordCounts';
import { addNote } from '../support/attachments';
import { loadTestLocalization } from '../support/localization';
import { createSeededLedger } from './support/testLedgers';

const LONG_NOTE = 'x'.repeat(10_000);

/** SQLite raises a limit below the current size to that size, and then fails with SQLITE_FULL. */
function setMaxPageCount(ledger, pageCount) {
  return ledger.read(({ db }) => db.run(sql.raw(`pragma max_page_count = ${pageCount}`)));
}

test('SQLite’s own full-disk error becomes the storage-full message', async () => {
  const { t } = await loadTestLocalization();
  const { ledger, ids } = await createSeededLedger();
  await setMaxPageCount(ledger, 1);

  const error = await addNote(ledger, { jobId: ids.jobId, body: LONG_NOTE }).catch(
    (reason) => reason,
  );

  expect(describeError(t, error, 'writeFailed')).toBe(t('errors.storageFull'));
});

test('the same save succeeds once there is space', async () => {
  const { ledger, ids } = await createSeededLedger();
  const fields = { jobId: ids.jobId, body: LONG_NOTE };
  await setMaxPageCount(ledger, 1);
  await expect(addNote(ledger, fields)).rejects.toThrow();
  await setMaxPageCount(ledger, 10_000);

  await addNote(ledger, fields);

  expect((await ledger.read(countRecords)).notes).toBe(2);
});
