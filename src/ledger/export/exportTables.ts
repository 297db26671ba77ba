import { inArray, sql } from 'drizzle-orm';
import { isWithinRange, sumStoredTotals } from '../../db/expressions';
import { clients, dailyTotals, entries, jobs, notes, photoRefs, projects } from '../../db/schema';
import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import { matchesJobActivity } from '../summaries/jobActivity';
import {
  CLIENT_COLUMNS,
  ENTRY_COLUMNS,
  ENTRY_DETAIL_COLUMNS,
  JOB_COLUMNS,
  MONTHLY_TOTAL_COLUMNS,
  NOTE_COLUMNS,
  PHOTO_COLUMNS,
  PROJECT_COLUMNS,
} from './csvColumns';
import type { CsvTable } from './csvTable';
import { IMPORTABLE_FILE_NAMES } from './exportRequest';

const CLIENT_AND_PROJECT_JOINS = sql`
  cross join ${clients} on ${clients.id} = ${jobs.clientId}
  left join ${projects} on ${projects.id} = ${jobs.projectId}`;

function selectMonthlyTotals({ db }: ReadContext, range: DayRange) {
  const totals = sumStoredTotals(dailyTotals);
  return db
    .select({
      month: sql`strftime('%Y-%m', ${dailyTotals.date})`.as('month'),
      income: totals.income.as('income'),
      expenses: totals.expense.as('expenses'),
      materials: totals.material.as('materials'),
      payments: totals.payment.as('payments'),
    })
    .from(dailyTotals)
    .where(isWithinRange(dailyTotals.date, range))
    .groupBy(sql`month`);
}

/** Returns every file of the zip. `entries`, `jobs` and `clients` can also be exported alone. */
export function defineExportTables(context: ReadContext, range: DayRange) {
  const jobCondition = matchesJobActivity(context, range);
  const exportedJobIds = context.db.select({ id: jobs.id }).from(jobs).where(jobCondition);
  const defineJobChildTable = (source: typeof notes | typeof photoRefs) => ({
    source,
    condition: inArray(source.jobId, exportedJobIds),
    key: source.sequence,
    orderBy: sql`${source.sequence}`,
  });
  const entryTable = {
    source: entries,
    key: entries.sequence,
    condition: isWithinRange(entries.date, range),
    orderBy: sql`${entries.date}, ${entries.sequence}`,
  };

  return {
    entries: { ...entryTable, fileName: 'entries.csv', columns: ENTRY_COLUMNS },
    entryDetails: {
      ...entryTable,
      fileName: IMPORTABLE_FILE_NAMES.entries,
      columns: ENTRY_DETAIL_COLUMNS,
    },
    jobs: {
      fileName: 'jobs.csv',
      source: jobs,
      joins: CLIENT_AND_PROJECT_JOINS,
      condition: jobCondition,
      key: jobs.sequence,
      orderBy: sql`${jobs.spanStart}, ${jobs.sequence}`,
      columns: JOB_COLUMNS,
    },
    clients: {
      fileName: IMPORTABLE_FILE_NAMES.clients,
      source: clients,
      key: clients.sequence,
      orderBy: sql`${clients.nameRank}, ${clients.sequence}`,
      columns: CLIENT_COLUMNS,
    },
    projects: {
      fileName: 'projects.csv',
      source: projects,
      joins: sql`cross join ${clients} on ${clients.id} = ${projects.clientId}`,
      key: projects.sequence,
      orderBy: sql`${projects.nameRank}, ${projects.sequence}`,
      columns: PROJECT_COLUMNS,
    },
    notes: {
      ...defineJobChildTable(notes),
      fileName: 'notes.csv',
      columns: NOTE_COLUMNS,
    },
    photos: {
      ...defineJobChildTable(photoRefs),
      fileName: 'photos.csv',
      columns: PHOTO_COLUMNS,
    },
    monthlyTotals: {
      fileName: 'monthly-totals.csv',
      source: selectMonthlyTotals(context, range),
      key: sql`month`,
      orderBy: sql`month`,
      columns: MONTHLY_TOTAL_COLUMNS,
    },
  } satisfies Record<string, CsvTable>;
}
