import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Styles: 1 is a built-in date, 2 a custom date, 3 a currency with a "d" in it, 4 a duration. */
const STYLES = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="dd\\-mmm\\-yy"/>
    <numFmt numFmtId="165" formatCode="&quot;due &quot;0.00;[Red]\\-0.00"/>
    <numFmt numFmtId="166" formatCode="[h]:mm"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs>${[0, 14, 164, 165, 166].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;

/**
 * Builds an xlsx file from `{ name, state, rows }` sheets. A cell is a number, a shared string
 * (as XML text), null for no cell, or `{ attributes, xml }` for a cell's own markup.
 */
export function buildWorkbook(sheets, { uses1904Epoch = false } = {}) {
  const sharedStrings = [];

  function buildCell(cell, reference) {
    if (cell === null) return '';
    if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
    if (typeof cell === 'object') return `<c r="${reference}" ${cell.attributes}>${cell.xml}</c>`;
    const index = sharedStrings.push(`<si><t>${cell}</t></si>`) - 1;
    return `<c r="${reference}" t="s"><v>${index}</v></c>`;
  }

  function buildRow(cells, rowIndex) {
    const cellsXml = cells.map((cell, index) =>
      buildCell(cell, String.fromCharCode(65 + index) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  }

  const buildRelationship = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`;

  const parts = { 'xl/styles.xml': STYLES };
  const sheetElements = [];
  const relationships = [
    buildRelationship('styles', 'styles', 'styles.xml'),
    buildRelationship('strings', 'sharedStrings', '/xl/sharedStrings.xml'),
  ];
  sheets.forEach(({ name = 'Sheet1', state = 'visible', rows }, index) => {
    const target = `worksheets/sheet${index}.xml`;
    parts[`xl/${target}`] =
      `<worksheet><sheetData>${rows.map(buildRow).join('')}</sheetData></worksheet>`;
    sheetElements.push(`<sheet name="${name}" state="${state}" r:id="rId${index}"/>`);
    relationships.push(buildRelationship(`rId${index}`, 'worksheet', target));
  });
  parts['xl/sharedStrings.xml'] = `<sst>${sharedStrings.join('')}</sst>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationships.join('')}</Relationships>`;
  parts['xl/workbook.xml'] =
    `<workbook><workbookPr date1904="${uses1904Epoch}"/><sheets>${sheetElements.join('')}</sheets></workbook>`;
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(files), { level: 1 });
}

export function buildStyledCell(value, styleIndex) {
  return { attributes: `s="${styleIndex}"`, xml: `<v>${value}</v>` };
}
