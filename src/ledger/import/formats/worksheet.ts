import type { Checkpoint } from '../../../values/task';
import {
  appendRow,
  assertSheetRowCount,
  convertSerialDate,
  type Cell,
  type SourceRow,
} from './sheet';
import type { FormatKind } from './workbookStyles';
import { parseXml, type XmlAttributes } from './xml';

/** The workbook-level data that a worksheet's cells refer to. */
export interface WorkbookTables {
  sharedStrings: string[];
  /** By style index. */
  formatKinds: FormatKind[];
  uses1904Epoch: boolean;
}

/** 31 December 9999. */
const MAX_SERIAL_DATE = 2_958_465;
const HOURS_PER_DAY = 24;
const ROWS_PER_CHECKPOINT = 5000;

/** Collects the runs of a rich text string, without its phonetic (furigana) runs. */
function createStringBuilder() {
  const runs: string[] = [];
  return {
    addElement(name: string, text: string): void {
      if (name === 't' || name === 'v') runs.push(text);
      else if (name === 'rPh') runs.pop();
    },
    takeString(): string {
      const text = runs.splice(0).join('');
      if (!text.includes('_x')) return text;
      return text.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, hex: string) =>
        String.fromCharCode(parseInt(hex, 16)),
      );
    },
  };
}

export async function readSharedStrings(xml: string, checkpoint: Checkpoint): Promise<string[]> {
  const strings: string[] = [];
  const builder = createStringBuilder();
  await parseXml(xml, checkpoint, {
    onCloseTag: (name, text) => {
      if (name === 'si') strings.push(builder.takeString());
      else builder.addElement(name, text);
    },
  });
  return strings;
}

/** Returns the 0-based column of a cell reference: "AB7" gives 27. */
function parseColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (const character of reference.slice(0, 3)) {
    if (character >= 'A') columnNumber = columnNumber * 26 + parseInt(character, 36) - 9;
  }
  return columnNumber - 1;
}

function convertCell(text: string, attributes: XmlAttributes, tables: WorkbookTables): Cell {
  const { t: cellType = 'n', s: styleIndex = '0' } = attributes;
  if (text === '') return text;
  if (cellType === 's') return tables.sharedStrings[Number(text)] ?? '';
  const value = Number(text);
  if (cellType !== 'n' || !Number.isFinite(value)) return text;
  const formatKind = tables.formatKinds[Number(styleIndex)];
  if (formatKind === 'date' && value >= 1 && value <= MAX_SERIAL_DATE) {
    return convertSerialDate(value, tables.uses1904Epoch);
  }
  // A time is stored in days: 6:00 is 0.25.
  const shownValue = formatKind === 'time' ? value * HOURS_PER_DAY : value;
  // Removes binary floating-point error, as in 0.30000000000000004. Excel shows 15 digits.
  return Number(Number(shownValue.toFixed(9)).toPrecision(15));
}

/** Much faster than parsing, so an oversized sheet is refused at once. Empty cells have no </c>. */
async function countFilledRows(xml: string, checkpoint: Checkpoint): Promise<number> {
  let rowCount = 0;
  let index = xml.indexOf('</c>');
  while (index >= 0) {
    if (rowCount % ROWS_PER_CHECKPOINT === 0) await checkpoint(0);
    rowCount += 1;
    const rowEndIndex = xml.indexOf('</row>', index);
    index = rowEndIndex < 0 ? -1 : xml.indexOf('</c>', rowEndIndex);
  }
  return rowCount;
}

export async function readWorksheetRows(
  xml: string,
  tables: WorkbookTables,
  checkpoint: Checkpoint,
): Promise<SourceRow[]> {
  assertSheetRowCount(await countFilledRows(xml, checkpoint));
  const rows: SourceRow[] = [];
  const builder = createStringBuilder();
  let row: SourceRow = { rowNumber: 0, cells: [] };
  let cellAttributes: XmlAttributes = {};

  await parseXml(xml, checkpoint, {
    onOpenTag: (name, getAttributes) => {
      if (name === 'c') {
        cellAttributes = getAttributes();
      } else if (name === 'row') {
        row = { rowNumber: Number(getAttributes().r ?? row.rowNumber + 1), cells: [] };
      }
    },
    onCloseTag: (name, text) => {
      if (name === 'c') {
        const cell = convertCell(builder.takeString(), cellAttributes, tables);
        if (cellAttributes.r === undefined) row.cells.push(cell);
        else if (cell !== '') row.cells[parseColumnIndex(cellAttributes.r)] = cell;
      } else if (name === 'row') {
        appendRow(rows, row);
      } else {
        builder.addElement(name, text);
      }
    },
  });
  return rows;
}
