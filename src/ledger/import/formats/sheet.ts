import { createDay, type Day } from '../../../values/day';
import { ImportFileError, MAX_ROW_COUNT } from '../fileErrors';

/** A number comes only from a workbook's numeric cell, which has no decimal mark to decide. */
export type Cell = string | number;

export interface SourceRow {
  /** 1-based, as a spreadsheet shows it; in a vCard file, the position of the contact. */
  rowNumber: number;
  cells: Cell[];
  defect?: 'extraCells' | 'unreadableContact';
}

export interface Sheet {
  name: string;
  /** Blank rows are omitted. */
  rows: SourceRow[];
}

/** The header must be within this many non-blank rows of the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Separates several values in one cell, as Google Contacts does. */
export const VALUE_SEPARATOR = ' ::: ';

const PROTECTIVE_APOSTROPHE = /^'(?=[=+\-@\t\r])/;

export function getCellText(cell: Cell | undefined): string {
  if (cell === undefined || cell === '') return '';
  return String(cell).trim().replace(PROTECTIVE_APOSTROPHE, '');
}

export function hasContent(cell: Cell): boolean {
  return getCellText(cell) !== '';
}

/** Lets a reader stop early. The exact limit is checked once the header row is known. */
export function assertSheetRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw new ImportFileError('tooManyRows');
}

export function appendRow(rows: SourceRow[], row: SourceRow): void {
  if (row.cells.some(hasContent)) assertSheetRowCount(rows.push(row));
}

/** Converts a spreadsheet's serial date; the fraction, which is the time of day, is dropped. */
export function convertSerialDate(serial: number, uses1904Epoch = false): Day {
  const dayCount = Math.floor(serial);
  return uses1904Epoch ? createDay(1904, 1, 1 + dayCount) : createDay(1899, 12, 30 + dayCount);
}
