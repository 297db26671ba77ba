import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  // In CI the parser would otherwise read the file from disk and ignore the given text.
  overrideConfig: {
    languageOptions: { parserOptions: { disallowAutomaticSingleRunInference: true } },
  },
});

async function findViolatedRules(expression) {
  // Type information requires the path of a file in the TypeScript project.
  const [result] = await eslint.lintText(`export const value = ${expression};`, {
    filePath: 'src/values/digits.ts',
  });
  return result.messages.map((message) => message.ruleId);
}

test.each([
  ['new TextDecoder()', 'no-restricted-globals'],
  ["Buffer.from('')", 'no-restricted-globals'],
  ['crypto.randomUUID()', 'no-restricted-globals'],
  ['structuredClone({})', 'no-restricted-globals'],
  ["fetch('')", 'no-restricted-globals'],
  ["new Intl.Locale('en')", 'no-restricted-properties'],
  ['new Intl.RelativeTimeFormat()', 'no-restricted-properties'],
  ['Object.groupBy([], String)', 'no-restricted-properties'],
  ['[1].toSorted()', 'no-restricted-properties'],
  ['AbortSignal.timeout(1)', 'no-restricted-properties'],
  ['new Intl.NumberFormat().formatToParts(1)', 'hermes/no-number-format-to-parts'],
])('the linter rejects %s', async (expression, expectedRule) => {
  expect(await findViolatedRules(expression)).toContain(expectedRule);
});

test("the linter accepts DateTimeFormat's formatToParts", async () => {
  expect(await findViolatedRules('new Intl.DateTimeFormat().formatToParts(0)')).toEqual([]);
});
