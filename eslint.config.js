import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', '**/*.config.{ts,mts}'];
const notOnHermes = 'Hermes, the engine on phones, lacks this.';

const forbidImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import icons one by one; the root adds 2 MB.',
        },
      ],
      patterns: [{ group: ['**/dev/**', ...group] }],
    },
  ],
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/build/',
    'app/android/',
    'app/ios/',
    'data/',
    'dev/data/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'app/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      eqeqeq: ['error', 'smart'],
    },
  },
  { files: ['domain/src/**'], rules: forbidImports('node:*', '@santun/*') },
  {
    files: ['server/src/**'],
    ignores: tests,
    rules: forbidImports('@santun/app'),
  },
  {
    files: ['app/src/**', 'app/App.tsx'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbidImports('@santun/server'),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'window',
          'document',
          'navigator',
          'localStorage',
          'crypto',
          'structuredClone',
        ].map(name => ({ name, message: notOnHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map(rule => ({ ...rule, message: notOnHermes })),
      ],
    },
  },
);
