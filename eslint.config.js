import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', '**/*.config.{ts,mts}'];
const notOnHermes = 'Hermes, the engine on phones, lacks this.';

const inApp = (...folders) => folders.map(folder => `app/src/${folder}`);

/** Files in `target` may not import those in `from`, not even for a type. */
const zones = [
  {
    target: ['domain', 'server', 'app'],
    from: ['dev', 'test', 'bench', 'domain/test', 'server/test', 'app/test'],
    message: 'A release must work without tests and sample data.',
  },
  {
    target: ['domain', 'server'],
    from: 'app',
    message: 'What the app and the server share belongs in domain.',
  },
  {
    target: ['domain', 'app'],
    from: 'server',
    message: 'What the app and the server share belongs in domain.',
  },
  {
    target: 'server/src/platform',
    from: 'server/src',
    except: ['platform'],
    message: 'The platform lies below the areas.',
  },
  {
    target: inApp(
      'api',
      'components',
      'device',
      'i18n',
      'offline',
      'redux',
      'theme',
    ),
    from: inApp('navigation', 'screens'),
    message: 'Shared code lies below the screens.',
  },
];

/** Follows imports to the workspaces' sources, and to one platform's twins. */
const resolveWith = (...twins) => ({
  'import-x/resolver-next': [
    createNodeResolver({
      extensions: [...twins, '.ts', '.tsx', '.js'],
      conditionNames: ['santun-source', 'import', 'default'],
    }),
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
  {
    ignores: tests,
    plugins: { 'import-x': importX },
    settings: {
      ...resolveWith(),
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
    },
  },
  {
    files: ['**/*.web.{ts,tsx}'],
    settings: resolveWith('.web.ts', '.web.tsx'),
  },
  {
    files: ['domain/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', '@santun/*'] }],
    },
  },
  {
    files: ['app/src/**', 'app/App.tsx'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import icons one by one; the root adds 2 MB.',
        },
      ],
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
