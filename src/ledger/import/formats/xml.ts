import { decode, Parser } from 'saxen';
import type { Checkpoint } from '../../../values/task';
import { ImportFileError } from '../fileErrors';

const CHUNK_LENGTH = 16 * 1024;

/** Entities in the values are not decoded. */
export type XmlAttributes = Record<string, string | undefined>;

/** Tag names are passed without their namespace prefix. */
interface XmlListeners {
  onOpenTag?: (name: string, getAttributes: () => XmlAttributes) => void;
  /** `text` is the content of an element that has no child elements. */
  onCloseTag?: (name: string, text: string) => void;
}

/** saxen's decoder truncates character references above U+FFFF, such as emoji. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(?:#(x[\da-f]{1,5}|\d{1,6})|\w+);/gi, (entity, code?: string) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : decode(entity),
  );
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

export async function parseXml(
  xml: string,
  checkpoint: Checkpoint,
  { onOpenTag, onCloseTag }: XmlListeners,
): Promise<void> {
  let elementText = '';
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) => {
    elementText = '';
    onOpenTag?.(removePrefix(name), getAttributes);
  });
  parser.on('text', (text) => (elementText += decodeEntities(text)));
  parser.on('cdata', (text) => (elementText += text));
  parser.on('closeTag', (name) => onCloseTag?.(removePrefix(name), elementText));
  parser.on('error', () => {
    throw new ImportFileError('unreadableWorkbook');
  });

  for (let start = 0; start < xml.length; start += CHUNK_LENGTH) {
    await checkpoint(start / xml.length);
    parser.write(xml.slice(start, start + CHUNK_LENGTH));
  }
  parser.end();
}

/** Returns the attributes of every element named `tagName`, in document order. */
export async function listElements(xml: string, tagName: string, checkpoint: Checkpoint) {
  const elements: XmlAttributes[] = [];
  await parseXml(xml, checkpoint, {
    onOpenTag: (name, getAttributes) => {
      if (name === tagName) elements.push(getAttributes());
    },
  });
  return elements;
}
