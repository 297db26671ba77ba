import { getCellText, type SourceRow } from '../formats/sheet';
import { getOrCreate, memoize } from '../keys';
import { PART_SEPARATORS, type ColumnMapping, type ImportField } from './fields';

/** Returns the field's column indexes: one list per rank, best first, each in joining order. */
function groupColumns(mapping: ColumnMapping, field: ImportField): number[][] {
  const columns = mapping
    .flatMap((match, index) => (match?.field === field ? { ...match, index } : []))
    .sort((first, second) => first.rank - second.rank || first.partIndex - second.partIndex);
  const indexesByRank = new Map<number, number[]>();
  for (const { rank, index } of columns) getOrCreate(indexesByRank, rank, () => []).push(index);
  return [...indexesByRank.values()];
}

function joinCells({ cells }: SourceRow, columnIndexes: number[], field: ImportField): string {
  let text = '';
  for (const columnIndex of columnIndexes) {
    const part = getCellText(cells[columnIndex]);
    if (part !== '') text = text === '' ? part : text + (PART_SEPARATORS[field] ?? ' ') + part;
  }
  return text;
}

export function createFieldReader(mapping: ColumnMapping) {
  const getGroups = memoize((field: ImportField) => groupColumns(mapping, field));

  /** Returns the row's best non-empty value for `field`, or "". */
  function readText(row: SourceRow, field: ImportField): string {
    for (const columnIndexes of getGroups(field)) {
      const text = joinCells(row, columnIndexes, field);
      if (text !== '') return text;
    }
    return '';
  }

  /** Returns all of the row's non-empty values for `field`, best first. */
  function listTexts(row: SourceRow, field: ImportField): string[] {
    return getGroups(field)
      .map((columnIndexes) => joinCells(row, columnIndexes, field))
      .filter(Boolean);
  }

  return { readText, listTexts };
}

export type FieldReader = ReturnType<typeof createFieldReader>;
