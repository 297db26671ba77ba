import { sql } from 'drizzle-orm';
import { clients, ledgerMetadata, projects } from '../db/schema';
import { createCheckpoint } from '../values/task';
import { forEachChunk } from './chunks';
import type { ReadContext, WriteContext } from './context';
import { requireRow } from './records';

// SQLite on a phone has no locale-aware collation. Each name's position under Intl.Collator is
// stored in name_rank, so that SQL can sort and page by name.

type RankedTable = typeof clients | typeof projects;

interface NamedRow {
  sequence: number;
  name: string;
  nameRank: number | null;
}

type CompareRows = (first: NamedRow, second: NamedRow) => number;

function findInsertionIndex(sortedRows: NamedRow[], row: NamedRow, compareRows: CompareRows) {
  let low = 0;
  let high = sortedRows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareRows(sortedRows[middle] as NamedRow, row) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Uses binary search, because each Collator comparison is a slow native call on Hermes. */
function mergeRows(rankedRows: NamedRow[], newRows: NamedRow[], compareRows: CompareRows) {
  const segments: NamedRow[][] = [];
  let startIndex = 0;
  for (const row of [...newRows].sort(compareRows)) {
    const insertionIndex = findInsertionIndex(rankedRows, row, compareRows);
    segments.push(rankedRows.slice(startIndex, insertionIndex), [row]);
    startIndex = insertionIndex;
  }
  // concat copies whole segments; flat() and spread visit each row.
  return ([] as NamedRow[]).concat(...segments, rankedRows.slice(startIndex));
}

export async function getCollationLocale({ db }: ReadContext): Promise<string> {
  return requireRow(await db.select().from(ledgerMetadata)).collationLocale;
}

/** Ranks the rows whose nameRank is null. Call it after inserting or renaming. */
export async function updateNameRanks(context: WriteContext, table: RankedTable): Promise<void> {
  const collator = new Intl.Collator(await getCollationLocale(context), { numeric: true });
  const rows = await context.db
    .select({ sequence: table.sequence, name: table.name, nameRank: table.nameRank })
    .from(table)
    .orderBy(table.nameRank);

  const compareRows: CompareRows = (first, second) =>
    collator.compare(first.name, second.name) || first.sequence - second.sequence;
  const newRows = rows.filter((row) => row.nameRank === null);
  let sortedRows: NamedRow[] = rows.filter((row) => row.nameRank !== null);
  await forEachChunk(newRows, createCheckpoint(), (chunk) => {
    sortedRows = mergeRows(sortedRows, chunk, compareRows);
  });
  const changedRanks = sortedRows.flatMap((row, rank) =>
    row.nameRank === rank ? [] : [[row.sequence, rank]],
  );

  await context.db.run(sql`
    update ${table} set name_rank = value ->> 1
    from json_each(${JSON.stringify(changedRanks)}) where sequence = value ->> 0`);
}

export async function setCollationLocale(context: WriteContext, locale: string): Promise<void> {
  await context.db.update(ledgerMetadata).set({ collationLocale: locale });
  for (const table of [clients, projects]) {
    await context.db.update(table).set({ nameRank: null });
    await updateNameRanks(context, table);
  }
}
