import { expect, test } from 'vitest';
import { findBundleViolations, MAX_BYTECODE_BYTES } from '../../scripts/bundleRules.mjs';

test.each([
  'dev/phone/index.ts',
  'test/support/nodePorts.ts',
  'node_modules/react-native-web/dist/index.js',
])('a bundle with %s is rejected', (modulePath) => {
  const violations = findBundleViolations({
    modulePaths: ['index.js', modulePath],
    bytecodeByteCount: 1,
  });

  expect(violations).toEqual([expect.stringContaining(modulePath)]);
});

test("a dependency's own dev directory is accepted", () => {
  const modulePaths = ['node_modules/library/dev/index.js'];

  expect(findBundleViolations({ modulePaths, bytecodeByteCount: 1 })).toEqual([]);
});

test('two builds of react-hook-form are rejected', () => {
  const modulePaths = [
    'node_modules/react-hook-form/dist/index.esm.mjs',
    'node_modules/react-hook-form/dist/index.cjs.js',
  ];

  const violations = findBundleViolations({ modulePaths, bytecodeByteCount: 1 });

  expect(violations).toEqual([expect.stringContaining('Duplicate react-hook-form')]);
});

test('bytecode above the limit is rejected', () => {
  const violations = findBundleViolations({
    modulePaths: [],
    bytecodeByteCount: MAX_BYTECODE_BYTES + 1,
  });

  expect(violations).toEqual([expect.stringContaining('8000001 bytes')]);
});
