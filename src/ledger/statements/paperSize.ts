// The regions for which Unicode CLDR lists US Letter paper.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `languageTag` is a BCP 47 tag such as "en-US". A tag without a region gives A4. */
export function getPaperSize(languageTag = ''): 'A4' | 'Letter' {
  return languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'Letter' : 'A4';
}
