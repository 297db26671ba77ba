import { VALUE_SEPARATOR } from '../formats/sheet';

export const IMPORT_FIELDS = {
  clients: ['name', 'firstName', 'lastName', 'company', 'phone', 'email', 'address', 'notes'],
  entries: [
    'date',
    'amount',
    'debit',
    'credit',
    'type',
    'description',
    'category',
    'reference',
    'job',
    'client',
    'project',
    'quantity',
    'hours',
    'unitCost',
    'tax',
    'currency',
    'status',
  ],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The fields that can take several columns, and the text between the joined parts. */
export const PART_SEPARATORS: Partial<Record<ImportField, string>> = {
  firstName: ' ',
  lastName: ' ',
  client: ' ',
  phone: VALUE_SEPARATOR,
  email: VALUE_SEPARATOR,
  address: ', ',
  notes: '\n',
  description: ' - ',
};

export interface ColumnMatch {
  field: ImportField;
  /** Columns of equal rank are joined. A row uses the lowest rank that has a value. */
  rank: number;
  /** The order within the joined value. */
  partIndex: number;
}

/** One element per column of the file; null for a column that is not imported. */
export type ColumnMapping = (ColumnMatch | null)[];

export function findColumnIndex(mapping: ColumnMapping, field: ImportField): number {
  return mapping.findIndex((match) => match?.field === field);
}

/** Returns "" if no column supplies `field`. */
export function getFieldHeader(
  { headers, mapping }: { headers: string[]; mapping: ColumnMapping },
  field: ImportField,
): string {
  return headers[findColumnIndex(mapping, field)] ?? '';
}

export function hasAnyField(mapping: ColumnMapping, ...fields: ImportField[]): boolean {
  return fields.some((field) => findColumnIndex(mapping, field) >= 0);
}

export function removeFields(mapping: ColumnMapping, ...fields: ImportField[]): ColumnMapping {
  return mapping.map((match) => (match && fields.includes(match.field) ? null : match));
}

/** Applies the user's correction. The column joins the field's other columns, or replaces them. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const isExclusive = field !== null && !(field in PART_SEPARATORS);
  const nextMapping = isExclusive ? removeFields(mapping, field) : [...mapping];
  nextMapping[columnIndex] = null;
  if (field === null) return nextMapping;

  const siblings = nextMapping.flatMap((match) => (match?.field === field ? match : []));
  nextMapping[columnIndex] = {
    field,
    rank: siblings.length === 0 ? 0 : Math.min(...siblings.map((match) => match.rank)),
    partIndex: Math.max(0, ...siblings.map((match) => match.partIndex + 1)),
  };
  return nextMapping;
}

/** Returns the required fields that no column supplies. */
export function listMissingFields(kind: ImportKind, mapping: ColumnMapping): ImportField[] {
  if (kind === 'clients') {
    return hasAnyField(mapping, 'name', 'firstName', 'lastName', 'company') ? [] : ['name'];
  }
  const missingFields: ImportField[] = hasAnyField(mapping, 'date') ? [] : ['date'];
  if (!hasAnyField(mapping, 'amount', 'debit', 'credit', 'unitCost')) missingFields.push('amount');
  return missingFields;
}
