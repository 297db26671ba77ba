import { buildImportVocabulary } from '../../src/i18n/importVocabulary';
import { parseClients } from '../../src/ledger/import/clients/parseClients';
import { commitImport } from '../../src/ledger/import/commit';
import { parseEntries } from '../../src/ledger/import/entries/parseEntries';
import { previewImport } from '../../src/ledger/import/preview';
import { readImportTables } from '../../src/ledger/import/readTables';
import { createCheckpoint } from '../../src/values/task';
import { loadTestLocalization } from '../support/localization';

// `content` is a file's bytes, its text, or an array of its lines.

const EUR = { currencyCode: 'EUR', minorDigits: 2 };

function toBytes(content) {
  return content instanceof Uint8Array ? content : Buffer.from([content].flat().join('\n'));
}

export async function readTables(kind, content, { language, dateFormat = 'DMY' } = {}) {
  const vocabulary = buildImportVocabulary(await loadTestLocalization({ language }), dateFormat);
  return readImportTables(toBytes(content), { kind, vocabulary });
}

/** Returns each problem as [rowNumber, field, code]. */
export function summarizeProblems(problems) {
  return problems.map(({ rowNumber, field, cause }) => [rowNumber, field, cause.code ?? cause]);
}

function summarizeResult({ records, problems, ...details }) {
  return {
    ...details,
    records: records.map((record) => record.values),
    problems: summarizeProblems(problems),
  };
}

export async function readClients(content, options = {}) {
  const [table] = await readTables('clients', content, options);
  return summarizeResult(await parseClients(table, createCheckpoint()));
}

export async function readEntries(content, { choices = {}, ...options } = {}) {
  const [table] = await readTables('entries', content, options);
  return summarizeResult(await parseEntries(table, { currency: EUR, choices }, createCheckpoint()));
}

/** Returns each entry as [type, amountMinor], with a refund's amount negated. */
export async function readSignedAmounts(content, options) {
  const { records } = await readEntries(content, options);
  return records.map(({ type, amountMinor, isRefund }) => [
    type,
    isRefund ? -amountMinor : amountMinor,
  ]);
}

export async function previewFile(ledger, kind, content, choices = {}) {
  const [table] = await readTables(kind, content);
  return ledger.read(previewImport, { table, choices });
}

/** Imports the file and returns the preview that was shown. */
export async function importFile(ledger, kind, content, choices = {}) {
  const preview = await previewFile(ledger, kind, content, choices);
  await ledger.write(commitImport, preview);
  return preview;
}
