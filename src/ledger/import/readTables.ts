import {
  createCheckpoint,
  scaleCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../../values/task';
import { IMPORTABLE_FILE_NAMES } from '../export/exportRequest';
import { ZIP_SIGNATURE } from '../zipFormat';
import { listMissingFields, type ColumnMapping, type ImportKind } from './columns/fields';
import { createHeaderMatcher, type HeaderMatcher } from './columns/headerMatcher';
import { matchColumns } from './columns/matchColumns';
import { ImportFileError, MAX_BYTE_COUNT, MAX_ROW_COUNT } from './fileErrors';
import { readCsvRows } from './formats/csv';
import { decodeText } from './formats/text';
import { isVCardText, readVCardRows, VCARD_FIELDS } from './formats/vcard';
import { readWorkbookSheets } from './formats/workbook';
import { assertUnpackedSize, listZipEntries, unzipEntry } from './formats/zip';
import {
  collectSamples,
  detectLayout,
  markExtraCells,
  scoreHeader,
  type SheetLayout,
} from './sheetLayout';
import type { ImportVocabulary } from './vocabulary';

interface FileLayout extends SheetLayout {
  format: 'csv' | 'xlsx' | 'vcard';
}

export interface ImportTable extends FileLayout {
  kind: ImportKind;
  vocabulary: ImportVocabulary;
  mapping: ColumnMapping;
}

/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Returns the CSV file for `kind` if `bytes` is this app's zip export, and null otherwise. */
function extractExportedCsv(bytes: Uint8Array, kind: ImportKind): Uint8Array | null {
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return null;
  const fileName = IMPORTABLE_FILE_NAMES[kind];
  const entries = listZipEntries(bytes).filter(({ name }) => name === fileName);
  if (entries.length === 0) return null;
  assertUnpackedSize(entries);
  return unzipEntry(bytes, fileName);
}

async function readLayouts(
  bytes: Uint8Array,
  matchHeader: HeaderMatcher,
  checkpoint: Checkpoint,
): Promise<FileLayout[]> {
  const finalCheckpoint = scaleCheckpoint(checkpoint, 1, 1);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportFileError('unreadableWorkbook');
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const layouts: FileLayout[] = [];
    for (const sheet of await readWorkbookSheets(bytes, checkpoint)) {
      layouts.push({
        ...(await detectLayout(sheet, matchHeader, finalCheckpoint)),
        format: 'xlsx',
      });
    }
    return layouts;
  }

  const text = decodeText(bytes);
  // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL beside every letter.
  if (text.slice(0, 2).includes('\0')) throw new ImportFileError('unknownEncoding');
  await checkpoint(0);

  if (isVCardText(text)) {
    const rows = await readVCardRows(text, checkpoint);
    const samples = await collectSamples(rows, finalCheckpoint);
    return [
      { format: 'vcard', sheetName: '', titles: [], headers: [...VCARD_FIELDS], samples, rows },
    ];
  }

  const rows = await readCsvRows(text, (cells) => scoreHeader(cells, matchHeader), checkpoint);
  const { headerRow, ...layout } = await detectLayout(
    { name: '', rows },
    matchHeader,
    finalCheckpoint,
  );
  if (headerRow) await markExtraCells(layout.rows, headerRow.cells.length, finalCheckpoint);
  return [{ ...layout, format: 'csv' }];
}

/** Reads a file and matches its columns. Returns a table per non-empty sheet, usable ones first. */
export async function readImportTables(
  bytes: Uint8Array,
  { kind, vocabulary }: Pick<ImportTable, 'kind' | 'vocabulary'>,
  taskOptions?: TaskOptions,
): Promise<[ImportTable, ...ImportTable[]]> {
  if (bytes.length > MAX_BYTE_COUNT) throw new ImportFileError('tooLarge');
  const checkpoint = createCheckpoint(taskOptions);
  const matchHeader = createHeaderMatcher(kind, vocabulary);
  const content = extractExportedCsv(bytes, kind) ?? bytes;
  await checkpoint(0);

  const tables: ImportTable[] = [];
  for (const layout of await readLayouts(content, matchHeader, checkpoint)) {
    if (layout.format === 'vcard' && kind === 'entries')
      throw new ImportFileError('contactsAsEntries');
    if (layout.rows.length > MAX_ROW_COUNT) throw new ImportFileError('tooManyRows');
    if (layout.rows.length === 0) continue;
    await checkpoint(1);
    tables.push({
      ...layout,
      kind,
      vocabulary,
      mapping: matchColumns(layout, matchHeader, vocabulary),
    });
  }

  const countMissingFields = (table: ImportTable) => listMissingFields(kind, table.mapping).length;
  const [firstTable, ...otherTables] = tables.sort(
    (first, second) => countMissingFields(first) - countMissingFields(second),
  );
  if (!firstTable) throw new ImportFileError('empty');
  return [firstTable, ...otherTables];
}
