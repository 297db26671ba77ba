import type { Checkpoint } from '../../values/task';
import { forEachItem } from '../chunks';
import type { HeaderMatcher } from './columns/headerMatcher';
import {
  getCellText,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  type Cell,
  type Sheet,
  type SourceRow,
} from './formats/sheet';

export interface SheetLayout {
  sheetName: string;
  /** The text of the cells above the header. */
  titles: string[];
  /** One per column; "" where the column has none. */
  headers: string[];
  /** The first value of each column; "" where the column is empty. */
  samples: string[];
  /** The rows below the header. */
  rows: SourceRow[];
}

/** Bounds the work on a row that a wrong delimiter has split into thousands of cells. */
const MAX_SCORED_CELL_COUNT = 100;

/** The integer part counts the known headers. The fraction grows with the width, to break ties. */
export function scoreHeader(cells: Cell[], matchHeader: HeaderMatcher): number {
  const texts = cells.filter(hasContent).slice(0, MAX_SCORED_CELL_COUNT).map(getCellText);
  return new Set(texts.filter(matchHeader)).size + texts.length / (texts.length + 1);
}

function looksLikeData(row: SourceRow): boolean {
  return row.cells.some((cell) => /@|^[^\p{L}]*\d[^\p{L}]*$/u.test(getCellText(cell)));
}

/** Returns -1 for a sheet without a header, all of whose rows are data. */
async function findHeaderIndex(
  rows: SourceRow[],
  matchHeader: HeaderMatcher,
  checkpoint: Checkpoint,
) {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores: number[] = [];
  for (const row of topRows) {
    await checkpoint(0);
    const score = scoreHeader(row.cells, matchHeader);
    // A value can equal a header: "expense" is both a type and the name of a debit column.
    scores.push(score < 2 && looksLikeData(row) ? 0 : score);
  }
  const bestScore = Math.max(...scores);
  if (bestScore >= 1) return scores.indexOf(bestScore);
  // No header is known, so the header is the row before the first one that holds data.
  return Math.max(topRows.findIndex(looksLikeData), 0) - 1;
}

export async function collectSamples(rows: SourceRow[], checkpoint: Checkpoint): Promise<string[]> {
  const samples: string[] = [];
  await forEachItem(rows, checkpoint, ({ cells }) => {
    cells.forEach((cell, index) => (samples[index] ||= getCellText(cell)));
  });
  return Array.from(samples, (sample) => sample ?? '');
}

/** Splits a sheet into titles, header and data. `headerRow` is undefined if there is no header. */
export async function detectLayout(
  sheet: Sheet,
  matchHeader: HeaderMatcher,
  checkpoint: Checkpoint,
): Promise<SheetLayout & { headerRow?: SourceRow }> {
  const headerIndex = await findHeaderIndex(sheet.rows, matchHeader, checkpoint);
  const headerRow = sheet.rows[headerIndex];
  const headerCells = headerRow?.cells ?? [];
  const titleRows = sheet.rows.slice(0, Math.max(headerIndex, 0));
  const rows = sheet.rows.slice(headerIndex + 1);
  const samples = await collectSamples(rows, checkpoint);
  const columnCount = Math.max(headerCells.length, samples.length);
  return {
    sheetName: sheet.name,
    titles: titleRows.flatMap((row) => row.cells.filter(hasContent).map(getCellText)),
    headers: Array.from({ length: columnCount }, (_, index) => getCellText(headerCells[index])),
    samples,
    rows,
    headerRow,
  };
}

/** In CSV, a row wider than the header has an unquoted delimiter, which shifts its values. */
export async function markExtraCells(
  rows: SourceRow[],
  columnCount: number,
  checkpoint: Checkpoint,
) {
  const wideRows: SourceRow[] = [];
  await forEachItem(rows, checkpoint, (row) => {
    if (row.cells.length > columnCount) wideRows.push(row);
  });
  // Some banks end every row but the header with a delimiter.
  const hasTrailingDelimiter = wideRows.length > rows.length / 2;
  await forEachItem(wideRows, checkpoint, (row) => {
    const hasExtraValue = row.cells.slice(columnCount).some(hasContent);
    if (hasExtraValue || !hasTrailingDelimiter) row.defect = 'extraCells';
  });
}
