import { eq, sql } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { clients, entries, jobs } from '../../db/schema';
import { subtractMinor, sumMinor, ZERO_MINOR, type Minor } from '../../values/money';
import { createCheckpoint, type TaskOptions } from '../../values/task';
import type { ReadContext } from '../context';
import { matchesEntryFilter, type EntryFilter } from '../entries/filter';
import { ENTRY_LINE_COLUMNS } from '../entries/list';
import { selectKeys, splitIntoChunks, type RowKey } from '../export/chunkedRead';

export const PREVIEW_LINE_LIMIT = 100;
const LINES_PER_CHUNK = 200;

/** The only entry types that a client may see. */
export const CLIENT_ENTRY_TYPES = ['income', 'payment'] as const;

const OLDEST_FIRST = sql`${entries.date}, ${entries.sequence}`;

export type EntryLine = Awaited<ReturnType<typeof readLines>>[number];

/** The entries of a summary or statement. Only the first PREVIEW_LINE_LIMIT are loaded. */
export interface EntryListing {
  filter: EntryFilter;
  openingBalance: Minor;
  previewLines: EntryLine[];
  hasMoreLines: boolean;
}

function buildKeyQuery(context: ReadContext, filter: EntryFilter) {
  return sql`select ${entries.sequence} as row_key from ${entries}
    where ${matchesEntryFilter(context, filter) ?? sql`true`} order by ${OLDEST_FIRST}`;
}

async function readLines({ db }: ReadContext, keys: RowKey[], openingBalance: Minor) {
  const rows = await db
    .select(ENTRY_LINE_COLUMNS)
    .from(entries)
    .innerJoin(jobs, eq(jobs.id, entries.jobId))
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .where(isInList(entries.sequence, keys))
    .orderBy(OLDEST_FIRST);

  let runningBalance = openingBalance;
  return rows.map((row) => {
    if (row.type === 'income') runningBalance = sumMinor([runningBalance, row.signedMinor]);
    if (row.type === 'payment') runningBalance = subtractMinor(runningBalance, row.signedMinor);
    return { ...row, runningBalance };
  });
}

export async function getEntryListing(
  context: ReadContext,
  filter: EntryFilter,
  openingBalance = ZERO_MINOR,
): Promise<EntryListing> {
  const keyQuery = sql`${buildKeyQuery(context, filter)} limit ${PREVIEW_LINE_LIMIT + 1}`;
  const keys = await selectKeys(context, keyQuery);
  return {
    filter,
    openingBalance,
    previewLines: await readLines(context, keys.slice(0, PREVIEW_LINE_LIMIT), openingBalance),
    hasMoreLines: keys.length > PREVIEW_LINE_LIMIT,
  };
}

/** Formats every line of `listing`, oldest first, and returns one string per chunk of lines. */
export async function formatAllLines(
  context: ReadContext,
  listing: EntryListing,
  formatLine: (line: EntryLine) => string,
  options: TaskOptions,
): Promise<string[]> {
  const checkpoint = createCheckpoint(options);
  const allKeys = await selectKeys(context, buildKeyQuery(context, listing.filter));
  const chunks = splitIntoChunks(allKeys, LINES_PER_CHUNK);
  const formattedChunks: string[] = [];
  let balance = listing.openingBalance;
  for (const keys of chunks) {
    const lines = await readLines(context, keys, balance);
    balance = lines.at(-1)?.runningBalance ?? balance;
    formattedChunks.push(lines.map(formatLine).join(''));
    await checkpoint(formattedChunks.length / chunks.length);
  }
  return formattedChunks;
}
