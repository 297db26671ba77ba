import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { highlightMatches } from '../../src/ledger/search/highlight';
import { containsSearchTerms, foldText, splitSearchTerms } from '../../src/values/foldedText';

const WORDS = [
  'Straße STRAẞE perché Łódź İnşaat Işık Øre Đặng ﬁltro œuvre O’Brien ½″ ＡＢＣ１２ INV-204',
  'ΛΕΒΗΤΑΣ λέβητας котёл мой за́мок їжак مُحَمَّد أحمد مصطفى ٣٤٥ שָׁלוֹם',
  'कमाल क़लम ซ่อมท่อน้ำ ガラス ｶﾞﾗｽ 水管 보일러 👍🏽 ❤️',
].flatMap((line) => line.split(' '));

const wordsArbitrary = fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 8 });
const textArbitrary = fc
  .tuple(wordsArbitrary, fc.constantFrom('', ' '), fc.constantFrom('NFC', 'NFD'))
  .map(([words, separator, form]) => words.join(separator).normalize(form));

/** Returns the highlighted text with each match in square brackets. */
function markMatches(text, query) {
  return highlightMatches(text, splitSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('folding', () => {
  test.each([
    ['ﬁltro', 'filtro'],
    ['Œuvre', 'oeuvre'],
    ['STRAẞE', 'strasse'],
    ['Øre', 'ore'],
    ['Đặng', 'dang'],
    ['ＡＢＣ１２', 'abc12'],
    ['ｶﾞﾗｽ', 'ガラス'],
    ['за́мок', 'замок'],
    ['أإآٱ', 'اااا'],
    ['مصطفى', 'مصطفي'],
    ['٣٤٥', '345'],
    ['½″', '1/2"'],
    ['“x”', '"x"'],
    ['❤️', '❤'],
  ])('%s folds to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test.each([
    ['й', 'и'],
    ['ї', 'і'],
    ['ѓ', 'г'],
    ['ガ', 'カ'],
    ['ท่อ', 'ทอ'],
    ['कमाल', 'कमल'],
    ['일', '이'],
  ])('%s does not match %s', (text, query) => {
    expect(containsSearchTerms(text, query)).toBe(false);
  });

  test.each([
    ['folding', foldText],
    ['upper case', (text) => text.toUpperCase()],
    ['decomposition', (text) => text.normalize('NFKD')],
  ])('prior %s does not change the result', (_name, transformText) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(foldText(transformText(text))).toBe(foldText(text));
      }),
    );
  });

  test('a text matches its own words in reverse order', () => {
    fc.assert(
      fc.property(wordsArbitrary, (words) =>
        containsSearchTerms(words.join(' '), words.toReversed().join(' ')),
      ),
    );
  });
});

describe('highlighting', () => {
  test.each([
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['Straße', 'ras', 'St[raß]e'],
    ['perche\u0301 no', 'perche', '[perche\u0301] no'],
    ['ｶﾞﾗｽ戸', 'ガラ', '[ｶﾞﾗ]ｽ戸'],
    ['🔧 caldaia\n\nrotta', 'ROTTA cald', '🔧 [cald]aia [rotta]'],
    ['caldaia', 'cald ldai', '[caldai]a'],
  ])('%j with the query %j', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  test('a long text becomes an excerpt around the match that starts at a word', () => {
    const text = `${'Straße '.repeat(500)}caldaia${' fine'.repeat(500)}`;

    expect(markMatches(text, 'caldaia')).toMatch(/^…(Straße ){4}\[caldaia\]( fine){17}…$/);
  });

  test('the segments of a short text join to the original', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, query) => {
        expect(markMatches(text, query).replace(/[[\]]/g, '')).toBe(text);
      }),
    );
  });

  test('a text used as its own query has every word highlighted', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(markMatches(text, text)).toBe(text.replace(/[^ ]+/g, '[$&]'));
      }),
    );
  });
});
