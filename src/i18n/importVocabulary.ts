import { IMPORT_FIELDS, type ImportField } from '../ledger/import/columns/fields';
import type { ImportVocabulary } from '../ledger/import/vocabulary';
import type { DateFormat, EntryType } from '../values/enums';
import { detectDateOrder, toGregorianTag } from './dateFormatter';
import { getFieldLabel } from './importText';
import type { Localization } from './localization';

const FIELDS_WITH_SYNONYMS = [
  'name',
  'company',
  'phone',
  'date',
  'amount',
  'debit',
  'credit',
  'description',
] as const;
const ADDRESS_PARTS = ['street', 'postalCode', 'city', 'region', 'country'] as const;

function splitSynonyms(list: string): string[] {
  return list.split(/[,،、，]/);
}

/** Collects the words that import recognizes from the labels that the app already shows. */
export function buildImportVocabulary(
  { t, i18next, locale }: Localization,
  dateFormat: DateFormat,
): ImportVocabulary {
  const translateToEnglish = i18next.getFixedT('en');
  const headers = {} as Record<ImportField, string>;
  for (const field of [...IMPORT_FIELDS.clients, ...IMPORT_FIELDS.entries]) {
    headers[field] = `${getFieldLabel(translateToEnglish, field)},${getFieldLabel(t, field)}`;
  }
  for (const field of FIELDS_WITH_SYNONYMS) {
    headers[field] += `,${splitSynonyms(t(`importing.headerSynonyms.${field}`)).join()}`;
  }
  for (const part of ADDRESS_PARTS) {
    headers.address += `+${splitSynonyms(t(`importing.headerSynonyms.${part}`)).join('|')}`;
  }
  headers.name += `,${t('clients.client')}`;
  headers.amount += `,${t('importing.headerSynonyms.total')}`;
  headers.unitCost += `,${t('entries.hourlyRate')}`;
  headers.description += `,${t('common.notes')}`;

  const listTypeNames = (type: EntryType) => [t(`entryType.${type}`), t(`totals.${type}`)];
  return {
    headers,
    typeNames: {
      income: listTypeNames('income'),
      expense: listTypeNames('expense'),
      payment: listTypeNames('payment'),
      material: listTypeNames('material'),
    },
    totalLabels: [t('totals.title'), t('importing.headerSynonyms.total')],
    balanceLabel: t('totals.balance'),
    balanceRowLabels: [
      t('statement.openingBalance'),
      ...splitSynonyms(t('importing.headerSynonyms.balanceRows')),
    ],
    dateLocale: toGregorianTag(locale.formatTag),
    isYearFirst: dateFormat === 'YMD' || detectDateOrder(locale.formatTag) === 'YMD',
    fallbackName: t('importing.fallbackName'),
  };
}
