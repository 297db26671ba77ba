import { toAsciiDigits } from './digits';

// Characters that Unicode decomposition does not map to their plain form.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla
  '\u0649': '\u064a', // alef maksura
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '⁄': '/',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

const PRINTABLE_ASCII = /^[ -~\n]*$/;
const LATIN_OR_GREEK_WITH_ACCENTS = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;
const INVISIBLE_CHARACTERS = /\p{Cf}|[\ufe00-\ufe0f]/gu;
const DECOMPOSED_DOUBLE_PRIME = /′′/g;
const CYRILLIC_VOWEL_WITH_STRESS = /([аеиоуыэюяєі])[\u0300-\u0301]+/g;
const CYRILLIC_YO = /\u0435\u0308+/g;
const ALEF_WITH_HAMZA_OR_MADDA = /\u0627[\u0653-\u0655]+/g;
const ARABIC_AND_HEBREW_VOWEL_SIGNS = /[\u064b-\u0652\u05b0-\u05bc]|\u05c1|\u05c2|\u0670|\u0640/g;
const DECOMPOSED_THAI_SARA_AM = /\u0e4d\u0e32/g;

/**
 * Returns the form of `text` that search compares. The result is stored in search_text columns,
 * so a change to this function needs a migration that recomputes them.
 */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return (
    toAsciiDigits(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(ARABIC_AND_HEBREW_VOWEL_SIGNS, '')
      .replace(LATIN_OR_GREEK_WITH_ACCENTS, '$1')
      .replace(CYRILLIC_YO, '\u0435')
      .replace(CYRILLIC_VOWEL_WITH_STRESS, '$1')
      .replace(ALEF_WITH_HAMZA_OR_MADDA, '\u0627')
      .replace(DECOMPOSED_DOUBLE_PRIME, '"')
      .replace(REPLACEABLE, (character) => REPLACEMENTS[character] ?? character)
      // Recompose, so that a base letter (и, カ) is not a substring of another letter (й, ガ).
      .replace(DECOMPOSED_THAI_SARA_AM, '\u0e33')
      .normalize('NFC')
  );
}

/** Returns the distinct folded words of a search query. */
export function splitSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((term) => term !== '');
}

/** The in-memory equivalent of the SQL condition `matchesSearch`. */
export function containsSearchTerms(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitSearchTerms(query).every((term) => foldedText.includes(term));
}

/** Returns the value of a record's search_text column. */
export function buildSearchText(fields: readonly (string | null | undefined)[]): string {
  return foldText(fields.filter(Boolean).join('\n'));
}

/** A client's search_text holds this form too, so that a number matches when typed as digits only. */
export function removePhoneSeparators(phone: string): string {
  return phone.replace(/[\s()./-]/g, '');
}
