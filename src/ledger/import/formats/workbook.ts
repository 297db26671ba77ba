import { scaleCheckpoint, type Checkpoint } from '../../../values/task';
import type { Sheet } from './sheet';
import { decodeText } from './text';
import { readFormatKinds } from './workbookStyles';
import { readSharedStrings, readWorksheetRows } from './worksheet';
import { decodeEntities, listElements } from './xml';
import { assertUnpackedSize, listZipEntries, unzipEntry } from './zip';

// read-excel-file needs Worker, which Hermes lacks, and parses a whole sheet in one blocking
// call. Here fflate unzips, and saxen parses the XML in chunks.

/** `target` is relative to xl/, or absolute. */
async function readPart(
  bytes: Uint8Array,
  target: string,
  checkpoint: Checkpoint,
): Promise<string> {
  const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  const part = unzipEntry(bytes, path);
  await checkpoint(0);
  return decodeText(part);
}

/** Returns the visible sheets of an xlsx file. Date cells become YYYY-MM-DD, and times hours. */
export async function readWorkbookSheets(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  assertUnpackedSize(listZipEntries(bytes));
  const setupCheckpoint = scaleCheckpoint(checkpoint, 0, 0);
  const workbookXml = await readPart(bytes, 'workbook.xml', setupCheckpoint);
  const relationshipsXml = await readPart(bytes, '_rels/workbook.xml.rels', setupCheckpoint);
  const relationships = await listElements(relationshipsXml, 'Relationship', setupCheckpoint);
  const [properties] = await listElements(workbookXml, 'workbookPr', setupCheckpoint);
  const sheetElements = await listElements(workbookXml, 'sheet', setupCheckpoint);

  async function readOptionalPart(typeName: string): Promise<string> {
    const target = relationships.find(({ Type }) => Type?.endsWith(`/${typeName}`))?.Target;
    return target === undefined ? '<empty/>' : readPart(bytes, target, setupCheckpoint);
  }
  const tables = {
    uses1904Epoch: properties?.date1904 === '1' || properties?.date1904 === 'true',
    formatKinds: await readFormatKinds(await readOptionalPart('styles'), setupCheckpoint),
    sharedStrings: await readSharedStrings(
      await readOptionalPart('sharedStrings'),
      scaleCheckpoint(checkpoint, 0, 0.2),
    ),
  };

  const visibleSheets = sheetElements.filter(({ state = 'visible' }) => state === 'visible');
  const sheetsCheckpoint = scaleCheckpoint(checkpoint, 0.2, 1);
  const sheets: Sheet[] = [];
  for (const [index, { name = '', 'r:id': relationshipId }] of visibleSheets.entries()) {
    const target = relationships.find(({ Id }) => Id === relationshipId)?.Target ?? '';
    const sheetCheckpoint: Checkpoint = (fraction) =>
      sheetsCheckpoint((index + fraction) / visibleSheets.length);
    const xml = await readPart(bytes, target, sheetCheckpoint);
    const rows = await readWorksheetRows(xml, tables, sheetCheckpoint);
    sheets.push({ name: decodeEntities(name), rows });
  }
  return sheets;
}
