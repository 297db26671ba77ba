import { decode as decodeQuotedPrintable } from 'quoted-printable';
import VCard from 'vcf';
import type { Checkpoint } from '../../../values/task';
import { assertSheetRowCount, VALUE_SEPARATOR, type SourceRow } from './sheet';
import { decodeText } from './text';

/** The field of each cell that `readVCardRows` returns. */
export const VCARD_FIELDS = ['name', 'company', 'phone', 'email', 'address', 'notes'] as const;

const QUOTED_PRINTABLE_PROPERTY = /QUOTED-PRINTABLE[^:\n]*:(?:.*=[ \t]*\r\n(?!END:VCARD))+/gi;

export function isVCardText(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** vcf expects CRLF and a VERSION line, and does not join vCard 2.1 soft line breaks. */
function normalizeCard(cardBody: string): string {
  return `BEGIN:VCARD\nVERSION:3.0${cardBody}`
    .replace(/\r{0,2}\n|\r/g, '\r\n')
    .replace(QUOTED_PRINTABLE_PROPERTY, (lines) => lines.replace(/=[ \t]*\r\n/g, ''));
}

/** Searches the names and the values, because vCard 2.1 allows a value without a name. */
function hasParameter(property: VCard.Property, pattern: RegExp): boolean {
  const [, parameters] = property.toJSON();
  return pattern.test(Object.entries(parameters).join());
}

function decodeValue(property: VCard.Property): string {
  if (!hasParameter(property, /quoted-printable/i)) return property.valueOf();
  const [, { charset }] = property.toJSON();
  const octets = decodeQuotedPrintable(property.valueOf());
  const bytes = Uint8Array.from(octets, (octet) => octet.charCodeAt(0));
  return decodeText(bytes, charset?.toString());
}

function unescapeText(text: string): string {
  return text
    .replace(/\\([\\,;:"nN])/g, (_escape, character: string) => character.replace(/n/i, '\n'))
    .trim();
}

function readText(property: VCard.Property | undefined): string {
  return property ? unescapeText(decodeValue(property)) : '';
}

function readComponents(property: VCard.Property | undefined): string[] {
  if (!property) return [];
  const matches = `${decodeValue(property)};`.matchAll(/((?:\\.|[^;])*);/g);
  return Array.from(matches, ([, component = '']) => unescapeText(component));
}

/** Returns the non-empty properties called `name`, preferred ones first. */
function listProperties(card: VCard, name: string): VCard.Property[] {
  const getRank = (property: VCard.Property) => (hasParameter(property, /pref/i) ? 0 : 1);
  return [card.data[name] ?? []]
    .flat()
    .filter((property) => Boolean(property.valueOf()))
    .sort((first, second) => getRank(first) - getRank(second));
}

function readContactValues(card: VCard, name: 'tel' | 'email'): string {
  return listProperties(card, name)
    .filter((property) => !hasParameter(property, /fax|pager/i))
    .map((property) => readText(property).replace(/^(tel|mailto):/i, ''))
    .join(VALUE_SEPARATOR);
}

function readCardCells(cardBody: string): string[] {
  const card = new VCard().parse(normalizeCard(cardBody));
  const findProperty = (name: string) => listProperties(card, name)[0];
  const [lastName, firstName, middleName, , suffix] = readComponents(findProperty('n'));
  const [company = ''] = readComponents(findProperty('org'));
  const [postBox, unit, street, ...locality] = readComponents(findProperty('adr'));
  return [
    readText(findProperty('fn')) ||
      [firstName, middleName, lastName, suffix].filter(Boolean).join(' '),
    company,
    readContactValues(card, 'tel'),
    readContactValues(card, 'email'),
    [street?.replace(/,$/, ''), unit, postBox, ...locality].filter(Boolean).join(', '),
    listProperties(card, 'note').map(readText).join('\n'),
  ];
}

export async function readVCardRows(text: string, checkpoint: Checkpoint): Promise<SourceRow[]> {
  const cardBodies = text.split(/^[ \ufeff]*BEGIN:VCARD/im).slice(1);
  assertSheetRowCount(cardBodies.length);
  const rows: SourceRow[] = [];
  for (const [index, cardBody] of cardBodies.entries()) {
    // One checkpoint per card, because a card with a photo can be hundreds of kilobytes.
    await checkpoint(index / cardBodies.length);
    try {
      rows.push({ rowNumber: index + 1, cells: readCardCells(cardBody) });
    } catch {
      rows.push({ rowNumber: index + 1, cells: [], defect: 'unreadableContact' });
    }
  }
  return rows;
}
