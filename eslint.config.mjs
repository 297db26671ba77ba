import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesConfig } from './scripts/hermesLintConfig.mjs';

const TEXT_ATTRIBUTES = [
  'title',
  'subtitle',
  'label',
  'hint',
  'message',
  'description',
  'placeholder',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
];

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'test-results', '**/node_modules'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['*.{js,cjs,mjs,mts,ts}', 'scripts/**', 'test/**', 'bench/**'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,phone,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{src,phone}/**/*.{ts,tsx}'], ...hermesConfig },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_ATTRIBUTES } },
      ],
    },
  },
);
