import type { TFunction } from 'i18next';
import { getFieldHeader, type ImportField } from '../ledger/import/columns/fields';
import { ImportFileError, MAX_MEGABYTES, MAX_ROW_COUNT } from '../ledger/import/fileErrors';
import type { ProblemCause } from '../ledger/import/problems';
import type { ImportTable } from '../ledger/import/readTables';
import { describeError, describeFieldError } from './errorText';

const FIELD_LABEL_KEYS = {
  name: 'clients.name',
  firstName: 'importing.fields.firstName',
  lastName: 'importing.fields.lastName',
  company: 'clients.company',
  phone: 'clients.phone',
  email: 'clients.email',
  address: 'clients.address',
  notes: 'common.notes',
  date: 'common.date',
  amount: 'entries.amount',
  debit: 'importing.fields.debit',
  credit: 'importing.fields.credit',
  type: 'entries.type',
  description: 'common.description',
  category: 'entries.category',
  reference: 'entries.reference',
  job: 'jobs.job',
  client: 'clients.client',
  project: 'projects.project',
  quantity: 'entries.quantity',
  hours: 'entries.hours',
  unitCost: 'entries.unitCost',
  tax: 'importing.fields.tax',
  currency: 'importing.fields.currency',
  status: 'common.status',
} as const satisfies Record<ImportField, string>;

export function getFieldLabel(t: TFunction, field: ImportField): string {
  return t(FIELD_LABEL_KEYS[field]);
}

/** Returns the file's own header for `field`, or the app's label where the file has none. */
export function getColumnName(t: TFunction, table: ImportTable, field: ImportField): string {
  return (table.format !== 'vcard' && getFieldHeader(table, field)) || getFieldLabel(t, field);
}

export function describeProblemCause(t: TFunction, cause: ProblemCause): string {
  if (typeof cause === 'string') return t(`importing.problems.${cause}`);
  return cause.code === 'required'
    ? t('importing.problems.missingValue')
    : describeFieldError(t, cause);
}

export function describeFileError(t: TFunction, error: unknown): string {
  if (!(error instanceof ImportFileError)) return describeError(t, error, 'actionFailed');
  return t(`importing.fileErrors.${error.code}`, {
    megabytes: MAX_MEGABYTES,
    limit: MAX_ROW_COUNT,
    row: error.rowNumber,
  });
}
