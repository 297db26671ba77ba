import { readFileSync } from 'node:fs';
import {
  describeFileError,
  describeProblemCause,
  getColumnName,
  getFieldLabel,
} from '../src/i18n/importText';
import { buildImportVocabulary } from '../src/i18n/importVocabulary';
import { ENGLISH } from '../src/i18n/languages';
import { loadLocalization } from '../src/i18n/localization';
import type { ClientValues } from '../src/ledger/clients/form';
import { parseClients } from '../src/ledger/import/clients/parseClients';
import { listMissingFields, type ImportKind } from '../src/ledger/import/columns/fields';
import { parseEntries } from '../src/ledger/import/entries/parseEntries';
import type { ImportedEntry } from '../src/ledger/import/entries/rowParser';
import { readImportTables } from '../src/ledger/import/readTables';
import { createCheckpoint } from '../src/values/task';

const currency = { currencyCode: 'EUR', minorDigits: 2 };

function toOutputRecord(values: ClientValues | ImportedEntry) {
  if ('name' in values) return { name: values.name, email: values.email, phone: values.phone };
  const { date, type, description, amountMinor, isRefund } = values;
  return { date, type, description, amountMinor, ...(isRefund && { isRefund }) };
}

async function previewFile(kind: ImportKind, path: string) {
  const localization = await loadLocalization(
    { language: ENGLISH, formatTag: 'en', deviceSeparators: null },
    { ...currency, numberStyle: 'system', dateFormat: 'system' },
  );
  const { t } = localization;
  const vocabulary = buildImportVocabulary(localization, 'system');
  const [table] = await readImportTables(readFileSync(path), { kind, vocabulary }).catch(
    (error) => {
      throw new Error(describeFileError(t, error));
    },
  );
  const [missingField] = listMissingFields(kind, table.mapping);
  if (missingField)
    throw new Error(t('importing.missingColumn', { field: getFieldLabel(t, missingField) }));

  const { records, problems } =
    kind === 'clients'
      ? await parseClients(table, createCheckpoint())
      : await parseEntries(table, { currency, choices: {} }, createCheckpoint());
  return {
    records: records.map((record) => toOutputRecord(record.values)),
    problems: problems.map(({ rowNumber, field, value, cause }) => ({
      row: rowNumber,
      column: field && getColumnName(t, table, field),
      value,
      cause: describeProblemCause(t, cause),
    })),
  };
}

const [kind, path] = process.argv.slice(2);
if ((kind !== 'clients' && kind !== 'entries') || !path) {
  console.error('Usage: npm run -s import:preview -- clients|entries FILE');
  process.exit(2);
}
previewFile(kind, path).then(
  (preview) => console.log(JSON.stringify(preview, null, 2)),
  ({ message }: Error) => {
    console.log(JSON.stringify({ records: [], problems: [{ cause: message }] }, null, 2));
    console.error(message);
    process.exitCode = 1;
  },
);
