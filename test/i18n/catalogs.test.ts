import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { ENGLISH, LANGUAGES } from '../../src/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

async function loadTexts(language) {
  return Object.fromEntries(flattenCatalog((await language.loadCatalog()).default));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

/** A category that holds a single number (Arabic "two") may spell that number out. */
function isSingleNumberForm(tag, key) {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  if (!category) return false;
  const pluralRules = new Intl.PluralRules(tag);
  return (
    [...Array(200).keys()].filter((count) => pluralRules.select(count) === category).length === 1
  );
}

function readSourceText() {
  return ['src', 'scripts']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`),
    )
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

const englishTexts = await loadTexts(ENGLISH);
const baseKeys = [
  ...new Set(Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, ''))),
];

test('every key is used by the source', () => {
  const sourceText = readSourceText();
  const templatePatterns = [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+').replace(/[^\w\\+]/g, '\\$&')}$`),
  );
  const unusedKeys = baseKeys.filter(
    (key) =>
      !sourceText.includes(`'${key}'`) &&
      !sourceText.includes(`.${key}`) &&
      !templatePatterns.some((pattern) => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('catalog $tag', (language) => {
  test('has exactly the English keys, each in every plural category of the language', async () => {
    const { pluralCategories } = new Intl.PluralRules(language.tag).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      key in englishTexts ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );
    const texts = await loadTexts(language);
    expect({
      missingKeys: expectedKeys.filter((key) => !texts[key]?.trim()),
      extraKeys: Object.keys(texts).filter((key) => !expectedKeys.includes(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('keeps the English placeholders', async () => {
    const changedTexts = Object.entries(await loadTexts(language)).filter(([key, text]) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      const impliedPlaceholder = isSingleNumberForm(language.tag, key) ? COUNT_PLACEHOLDER : '';
      return (
        String(listPlaceholders(text + impliedPlaceholder)) !==
        String(listPlaceholders(englishText + impliedPlaceholder))
      );
    });
    expect(changedTexts).toEqual([]);
  });

  test('has distinct words for the ledger terms', async () => {
    const texts = await loadTexts(language);
    const terms = [
      'entryType.income',
      'entryType.payment',
      'entryType.expense',
      'entryType.material',
      'totals.balance',
      'totals.margin',
      'jobs.quotedAmount',
      'jobs.job',
      'projects.project',
    ].map((key) => texts[key].toLowerCase());
    expect([...new Set(terms)]).toEqual(terms);
  });
});
