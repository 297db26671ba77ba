import { sql, type SQLWrapper } from 'drizzle-orm';
import { clients, entries, jobs, notes, photoRefs, projects, settings } from '../../db/schema';
import type { CsvColumn } from './csvTable';

// docs/csv-formats.md documents these columns.

const CURRENCY: CsvColumn = [
  'currency',
  'literal',
  sql`(select ${settings.currencyCode} from ${settings})`,
];

function defineJobNames(jobId: SQLWrapper): CsvColumn {
  return [['job', 'client', 'project'], 'jobNames', jobId];
}

function defineTimestamps(table: { createdAt: SQLWrapper; updatedAt: SQLWrapper }): CsvColumn[] {
  return [
    ['created_at', 'text', table.createdAt],
    ['updated_at', 'text', table.updatedAt],
  ];
}

export const ENTRY_COLUMNS: CsvColumn[] = [
  ['date', 'literal', entries.date],
  defineJobNames(entries.jobId),
  ['type', 'literal', entries.type],
  ['description', 'text', entries.description],
  ['category', 'text', entries.category],
  ['quantity', 'quantity', entries.quantityMilli],
  ['unit_cost', 'amount', entries.unitCostMinor],
  ['amount', 'amount', entries.signedMinor],
  CURRENCY,
];

export const ENTRY_DETAIL_COLUMNS: CsvColumn[] = [
  ...ENTRY_COLUMNS,
  ['reference', 'text', entries.reference],
  ['refund', 'literal', sql`iif(${entries.isRefund}, 'true', 'false')`],
  ['id', 'text', entries.id],
  ['job_id', 'text', entries.jobId],
  ...defineTimestamps(entries),
];

const JOB_TOTAL_COLUMNS: CsvColumn[] = [
  ['income', 'amount', jobs.incomeMinor],
  ['expenses', 'amount', jobs.expenseMinor],
  ['materials', 'amount', jobs.materialMinor],
  ['payments', 'amount', jobs.paymentMinor],
  ['balance', 'amount', jobs.balanceMinor],
];

export const JOB_NAME_COLUMNS: CsvColumn[] = [
  ['id', 'text', jobs.id],
  ['title', 'text', jobs.title],
  ['client', 'text', clients.name],
  ['project', 'text', projects.name],
];

export const JOB_COLUMNS: CsvColumn[] = [
  ...JOB_NAME_COLUMNS,
  ['status', 'literal', jobs.status],
  ['start_date', 'literal', jobs.startDate],
  ['due_date', 'literal', jobs.dueDate],
  ['quoted_amount', 'amount', jobs.quotedAmountMinor],
  ...JOB_TOTAL_COLUMNS,
  CURRENCY,
  ['description', 'text', jobs.description],
  ['site_address', 'text', jobs.siteAddress],
  ['client_id', 'text', clients.id],
  ['project_id', 'text', projects.id],
  ['completed_at', 'text', jobs.completedAt],
  ...defineTimestamps(jobs),
];

function aggregateClientJobs(aggregate: SQLWrapper) {
  return sql`(select coalesce(${aggregate}, 0) from ${jobs} where ${jobs.clientId} = ${clients.id})`;
}

export const CLIENT_COLUMNS: CsvColumn[] = [
  ['id', 'text', clients.id],
  ['name', 'text', clients.name],
  ['company', 'text', clients.company],
  ['phone', 'text', clients.phone],
  ['email', 'text', clients.email],
  ['address', 'text', clients.address],
  ['notes', 'text', clients.notes],
  ['job_count', 'literal', aggregateClientJobs(sql`count(*)`)],
  ...JOB_TOTAL_COLUMNS.map(([header, type, jobTotal]): CsvColumn => [
    header,
    type,
    aggregateClientJobs(sql`sum(${jobTotal})`),
  ]),
  CURRENCY,
  ...defineTimestamps(clients),
];

export const PROJECT_COLUMNS: CsvColumn[] = [
  ['id', 'text', projects.id],
  ['name', 'text', projects.name],
  ['client', 'text', clients.name],
  ['status', 'literal', projects.status],
  ['notes', 'text', projects.notes],
  ['client_id', 'text', clients.id],
  ...defineTimestamps(projects),
];

export const NOTE_COLUMNS: CsvColumn[] = [
  ['id', 'text', notes.id],
  defineJobNames(notes.jobId),
  ['body', 'text', notes.body],
  ['job_id', 'text', notes.jobId],
  ...defineTimestamps(notes),
];

export const PHOTO_COLUMNS: CsvColumn[] = [
  ['id', 'text', photoRefs.id],
  defineJobNames(photoRefs.jobId),
  ['caption', 'text', photoRefs.caption],
  ['reference_label', 'text', photoRefs.referenceLabel],
  ['taken_at', 'literal', photoRefs.takenAt],
  ['file_name', 'text', photoRefs.filePath],
  ['job_id', 'text', photoRefs.jobId],
  ['entry_id', 'text', photoRefs.entryId],
  ['created_at', 'text', photoRefs.createdAt],
];

export const MONTHLY_TOTAL_COLUMNS: CsvColumn[] = [
  ['month', 'literal', sql`month`],
  ['income', 'amount', sql`income`],
  ['expenses', 'amount', sql`expenses`],
  ['materials', 'amount', sql`materials`],
  ['payments', 'amount', sql`payments`],
  CURRENCY,
];
