import type { Checkpoint } from '../../../values/task';
import { decodeEntities, parseXml } from './xml';

/** A workbook stores dates and times as numbers; only the cell's format tells them apart. */
export type FormatKind = 'date' | 'time' | 'number';

// The built-in number formats of ECMA-376, including the East Asian dates.
const DATE_FORMAT_IDS = [14, 15, 16, 17, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58];
const TIME_FORMAT_IDS = [20, 21, 46];
/** Quoted text, colours, locales and escaped characters; [h] is elapsed hours. */
const FORMAT_LITERALS = /"[^"]*"|\[(?!h+\])[^\]]*\]|[\\_*]./gi;

function classifyFormat(formatId: number, formatCode: string | undefined): FormatKind {
  if (formatCode === undefined) {
    if (DATE_FORMAT_IDS.includes(formatId)) return 'date';
    return TIME_FORMAT_IDS.includes(formatId) ? 'time' : 'number';
  }
  const placeholders = formatCode.replace(FORMAT_LITERALS, '');
  if (/[#0]/.test(placeholders.replace(/s\.0+/i, 's'))) return 'number';
  if (/[dy]/i.test(placeholders)) return 'date';
  return /h/i.test(placeholders) ? 'time' : 'number';
}

/** Returns the format kind of each cell style in styles.xml. */
export async function readFormatKinds(xml: string, checkpoint: Checkpoint): Promise<FormatKind[]> {
  const codeByFormatId = new Map<number, string>();
  const formatKinds: FormatKind[] = [];
  // Other sections have numFmt and xf elements too.
  let section: string | null = null;
  await parseXml(xml, checkpoint, {
    onOpenTag: (name, getAttributes) => {
      if (name === 'numFmts' || name === 'cellXfs') section = name;
      if (section === null) return;
      const { numFmtId = '0', formatCode = '' } = getAttributes();
      const formatId = Number(numFmtId);
      if (name === 'numFmt') codeByFormatId.set(formatId, decodeEntities(formatCode));
      if (name === 'xf') formatKinds.push(classifyFormat(formatId, codeByFormatId.get(formatId)));
    },
    onCloseTag: (name) => {
      if (name === section) section = null;
    },
  });
  return formatKinds;
}
