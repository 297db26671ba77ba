import type { LayoutDirection } from '../ports/device';

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };
const ISOLATES = { ltr: '\u2066', rtl: '\u2067', auto: '\u2068' };
const POP_ISOLATE = '\u2069';

/** The Hebrew and Arabic blocks, and the isolate around a localized date or amount. */
const RTL_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u2067]/;
const RTL_CHARACTERS = new RegExp(RTL_CHARACTER, 'g');
/** Their zero is a dot, so a middle dot beside a number would read as one more digit. */
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/;
const LETTER = /\p{L}/u;

/** An empty part is left out. */
export type TextPart = string | null | undefined | false;

/** A line break ends an isolate, so each line gets its own. */
function isolateLines(text: string, direction: keyof typeof ISOLATES): string {
  return text.replace(/.+/g, (line) => ISOLATES[direction] + line + POP_ISOLATE);
}

/** Joins the non-empty parts of a line. With right-to-left text, each part keeps its position. */
export function joinDetails(parts: readonly TextPart[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  const hasRtlText = texts.some((text) => RTL_CHARACTER.test(text));
  const separator = texts.some((text) => ARABIC_INDIC_DIGIT.test(text)) ? ' | ' : ' · ';
  return texts
    .map((text) => (hasRtlText && !text.includes(POP_ISOLATE) ? isolateLines(text, 'auto') : text))
    .join(separator);
}

/**
 * Adds the bidi controls that order `text` the same way on every platform. Text written wholly in
 * the opposite direction to the layout, such as a name or a phone number, keeps its own order.
 * Mixed text follows the layout; Android would otherwise go by its first letter.
 */
export function orientText(text: string, direction: LayoutDirection): string {
  if (!RTL_CHARACTER.test(text)) return direction === 'ltr' ? text : isolateLines(text, 'ltr');
  const isMixed = text.includes(POP_ISOLATE) || LETTER.test(text.replace(RTL_CHARACTERS, ''));
  if (isMixed) return text.replace(/^/gm, DIRECTION_MARKS[direction]);
  return direction === 'rtl' ? text : isolateLines(text, 'rtl');
}
