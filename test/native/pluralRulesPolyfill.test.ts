import { expect, test } from 'vitest';
import { LANGUAGES } from '../../src/i18n/languages';
import { PluralRules } from '../../src/i18n/pluralRulesPolyfill';

const COUNTS = [...Array(1200).keys(), 20_003, 1_000_000];

function selectForms(rules) {
  return COUNTS.map((count) => rules.select(count));
}

test.each(LANGUAGES)('the polyfill selects the same plural forms as ICU in $tag', ({ tag }) => {
  expect(selectForms(new PluralRules(tag))).toEqual(selectForms(new Intl.PluralRules(tag)));
});
