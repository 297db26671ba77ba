import type { DecimalMark } from '../../../values/decimal';
import { scaleCheckpoint, type Checkpoint } from '../../../values/task';
import { parseRows, type ParsedRows } from '../parseRows';
import type { ImportTable } from '../readTables';
import { createClassifier, type SignRules } from './classifier';
import { createDateColumn, type DateQuestion } from './dateColumn';
import type { DateOrder } from './dateText';
import {
  createNumberColumn,
  NUMBER_FIELDS,
  type LedgerCurrency,
  type NumberColumn,
  type NumberField,
} from './numberColumn';
import { createAmountReader } from './rowAmounts';
import { createEntryRowParser, type ImportedEntry } from './rowParser';
import { detectSignRules, findDeclaredType } from './signDetection';

/** The user's answers and corrections. What is not set here is decided from the file. */
export interface EntryChoices extends Partial<SignRules> {
  dateOrder?: DateOrder;
  decimalMarks?: Partial<Record<NumberField, DecimalMark>>;
  /** The job for rows that name none. */
  jobId?: string;
}

/** How the file was read. A question stays listed after it is answered. */
export interface Interpretation {
  dateQuestion: DateQuestion | null;
  decimalQuestions: { field: NumberField; sample: string }[];
  /** Whether some rows have no type, and nothing in the file indicates one. */
  hasTypeQuestion: boolean;
  /** Only the rules that affected at least one row. */
  appliedRules: Partial<SignRules>;
}

export async function parseEntries(
  table: ImportTable,
  { currency, choices }: { currency: LedgerCurrency; choices: EntryChoices },
  checkpoint: Checkpoint,
): Promise<ParsedRows<ImportedEntry> & { interpretation: Interpretation }> {
  const dateColumn = await createDateColumn(
    table,
    choices.dateOrder,
    scaleCheckpoint(checkpoint, 0, 0.2),
  );
  const setupCheckpoint = scaleCheckpoint(checkpoint, 0.2, 0.2);

  const numberColumns = {} as Record<NumberField, NumberColumn>;
  const decimalQuestions: Interpretation['decimalQuestions'] = [];
  for (const field of NUMBER_FIELDS) {
    const chosenMark = choices.decimalMarks?.[field];
    const column = await createNumberColumn(
      table,
      { field, currency, chosenMark },
      setupCheckpoint,
    );
    numberColumns[field] = column;
    if (column.ambiguousSample) decimalQuestions.push({ field, sample: column.ambiguousSample });
  }

  const amountReader = await createAmountReader(
    table,
    numberColumns,
    currency.minorDigits,
    setupCheckpoint,
  );
  const classifier = createClassifier({
    ...(await detectSignRules(table, setupCheckpoint)),
    ...choices,
  });
  const parseRow = createEntryRowParser(table, { currency, dateColumn, amountReader, classifier });
  const parsedRows = await parseRows(table, scaleCheckpoint(checkpoint, 0.2, 1), parseRow);
  return {
    ...parsedRows,
    interpretation: {
      dateQuestion: dateColumn.question,
      decimalQuestions,
      hasTypeQuestion:
        classifier.appliedRules.defaultType !== undefined && !findDeclaredType(table),
      appliedRules: classifier.appliedRules,
    },
  };
}
