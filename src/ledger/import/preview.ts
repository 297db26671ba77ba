import type { EntryType } from '../../values/enums';
import { negateMinor, sumMinor, ZERO_MINOR, type Minor } from '../../values/money';
import {
  createCheckpoint,
  scaleCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../../values/task';
import type { ClientValues } from '../clients/form';
import type { ReadContext } from '../context';
import { getRemainingCapacity } from '../plan/rules';
import { getSettings } from '../settings/queries';
import { forEachItem } from '../chunks';
import { parseClients } from './clients/parseClients';
import { planClients } from './clients/planClients';
import { listMissingFields } from './columns/fields';
import type { JobDefaults } from './entries/jobResolver';
import { parseEntries, type EntryChoices, type Interpretation } from './entries/parseEntries';
import { planEntries } from './entries/planEntries';
import type { ImportedEntry } from './entries/rowParser';
import type { ParsedRows } from './parseRows';
import type { ImportPlan } from './plan';
import type { ImportTable } from './readTables';

export interface ImportRequest {
  table: ImportTable;
  choices: EntryChoices;
}

interface ClientsPreview extends ParsedRows<ClientValues>, ImportPlan<ClientValues> {
  kind: 'clients';
}

interface EntriesPreview extends ParsedRows<ImportedEntry>, ImportPlan<ImportedEntry> {
  kind: 'entries';
  interpretation: Interpretation;
  jobDefaults: JobDefaults;
  hasRowsWithoutJob: boolean;
  /** The sums of the new entries, for the types that occur. */
  totals: Partial<Record<EntryType, Minor>>;
}

export type ImportPreview = ClientsPreview | EntriesPreview;

async function previewClients(
  context: ReadContext,
  table: ImportTable,
  checkpoint: Checkpoint,
): Promise<ClientsPreview> {
  const parsed = await parseClients(table, scaleCheckpoint(checkpoint, 0, 0.7));
  const plan = await planClients(context, parsed.records, scaleCheckpoint(checkpoint, 0.7, 1));
  return { kind: 'clients', ...plan, ...parsed };
}

async function previewEntries(
  context: ReadContext,
  { table, choices }: ImportRequest,
  checkpoint: Checkpoint,
): Promise<EntriesPreview> {
  const { currencyCode, minorDigits } = await getSettings(context);
  const currency = { currencyCode, minorDigits };
  const parsed = await parseEntries(
    table,
    { currency, choices },
    scaleCheckpoint(checkpoint, 0, 0.7),
  );
  const { records } = parsed;
  const jobDefaults = { jobId: choices.jobId, fallbackName: table.vocabulary.fallbackName };
  const plan = await planEntries(
    context,
    { records, jobDefaults },
    scaleCheckpoint(checkpoint, 0.7, 1),
  );

  const totals: EntriesPreview['totals'] = {};
  await forEachItem(plan.newRows, scaleCheckpoint(checkpoint, 1, 1), ({ values }) => {
    const signedMinor = values.isRefund ? negateMinor(values.amountMinor) : values.amountMinor;
    totals[values.type] = sumMinor([totals[values.type] ?? ZERO_MINOR, signedMinor]);
  });
  return {
    kind: 'entries',
    ...parsed,
    ...plan,
    problems: parsed.problems.concat(plan.problems),
    jobDefaults,
    hasRowsWithoutJob: records.some(({ values }) => values.job === null),
    totals,
  };
}

/** Works out what importing the table would add, without writing. */
export function previewImport(
  context: ReadContext,
  { table, choices }: ImportRequest,
  taskOptions?: TaskOptions,
): Promise<ImportPreview> {
  const checkpoint = createCheckpoint(taskOptions);
  // Without a required column, every row would report the same problem.
  const isUsable = listMissingFields(table.kind, table.mapping).length === 0;
  const usableTable = isUsable ? table : { ...table, rows: [] };
  return table.kind === 'clients'
    ? previewClients(context, usableTable, checkpoint)
    : previewEntries(context, { table: usableTable, choices }, checkpoint);
}

export function hasUnansweredQuestion(
  preview: ImportPreview,
  { dateOrder, decimalMarks, defaultType }: EntryChoices,
): boolean {
  if (preview.kind === 'clients') return false;
  const { dateQuestion, decimalQuestions, hasTypeQuestion } = preview.interpretation;
  if (hasTypeQuestion && !defaultType) return true;
  if (dateQuestion && !dateOrder) return true;
  return decimalQuestions.some(({ field }) => !decimalMarks?.[field]);
}

/** Returns the free limits that adding `newCounts` records would pass. */
export async function listExceededLimits(
  context: ReadContext,
  newCounts: Record<'job' | 'entry', number>,
) {
  const exceededLimits = [];
  for (const kind of ['job', 'entry'] as const) {
    const remaining = await getRemainingCapacity(context, kind);
    if (newCounts[kind] > remaining)
      exceededLimits.push({ kind, needed: newCounts[kind], remaining });
  }
  return exceededLimits;
}
