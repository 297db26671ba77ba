import { unzipSync, type UnzipFileInfo } from 'fflate';
import { scaleCheckpoint, type Checkpoint } from '../chunks';
import { ImportFileError, MAX_BYTE_COUNT } from '../fileErrors';
import type { Sheet } from './sheet';
import { decodeText } from './text';
import { readFormatKinds } from './workbookStyles';
import { readSharedStrings, readWorksheetRows } from './worksheet';
import { decodeEntities, listElements } from './xml';

// Ready-made xlsx readers need Worker or TextDecoder, or parse a sheet in one call that blocks
// Hermes for seconds. Here fflate unzips, and saxen parses the XML in chunks.

function unzipParts(bytes: Uint8Array, filter: (file: UnzipFileInfo) => boolean) {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new ImportFileError('unreadableWorkbook');
  }
}

/** Reads only the zip directory. */
function sumUnpackedBytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipParts(bytes, (file) => {
    byteCount += file.originalSize;
    return false;
  });
  return byteCount;
}

/** `target` is relative to xl/, or absolute. */
function readPart(bytes: Uint8Array, target: string): string {
  const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  const part = unzipParts(bytes, (file) => file.name === path)[path];
  if (!part) throw new ImportFileError('unreadableWorkbook');
  return decodeText(part);
}

/** Returns the visible sheets of an xlsx file. Date cells become YYYY-MM-DD, and times hours. */
export async function readWorkbookSheets(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  if (sumUnpackedBytes(bytes) > MAX_BYTE_COUNT) throw new ImportFileError('tooLarge');
  const setupCheckpoint = scaleCheckpoint(checkpoint, 0, 0);
  const workbookXml = readPart(bytes, 'workbook.xml');
  const relationshipsXml = readPart(bytes, '_rels/workbook.xml.rels');
  const relationships = await listElements(relationshipsXml, 'Relationship', setupCheckpoint);
  const [properties] = await listElements(workbookXml, 'workbookPr', setupCheckpoint);
  const sheetElements = await listElements(workbookXml, 'sheet', setupCheckpoint);

  function readOptionalPart(typeName: string): string {
    const target = relationships.find(({ Type }) => Type?.endsWith(`/${typeName}`))?.Target;
    return target === undefined ? '<empty/>' : readPart(bytes, target);
  }
  const tables = {
    uses1904Epoch: properties?.date1904 === '1' || properties?.date1904 === 'true',
    formatKinds: await readFormatKinds(readOptionalPart('styles'), setupCheckpoint),
    sharedStrings: await readSharedStrings(
      readOptionalPart('sharedStrings'),
      scaleCheckpoint(checkpoint, 0, 0.2),
    ),
  };

  const visibleSheets = sheetElements.filter(({ state = 'visible' }) => state === 'visible');
  const sheetsCheckpoint = scaleCheckpoint(checkpoint, 0.2, 1);
  const sheets: Sheet[] = [];
  for (const [index, { name = '', 'r:id': relationshipId }] of visibleSheets.entries()) {
    const target = relationships.find(({ Id }) => Id === relationshipId)?.Target ?? '';
    const rows = await readWorksheetRows(readPart(bytes, target), tables, (fraction) =>
      sheetsCheckpoint((index + fraction) / visibleSheets.length),
    );
    sheets.push({ name: decodeEntities(name), rows });
  }
  return sheets;
}
