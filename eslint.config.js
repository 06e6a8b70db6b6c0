import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import unusedImports from 'eslint-plugin-unused-imports';

const TEST_FILES = ['**/*.test.*', '**/testing/**', 'e2e/**'];

const RESTRICTIONS = {
  dev: {
    regex: '(^|/)(dev|testing)/',
    message: 'Release code must not import dev/ or test support.',
  },
  server: {
    regex: '^@rightaway/server|(^|/)server/src/',
    message: 'Only the contract package is shared with the server.',
  },
  app: {
    regex: '^@/',
    message: 'The server and the packages must not import the app.',
  },
  features: {
    regex: '(^|/)features/|^@/dependencies$',
    message: 'src/core must not depend on a feature.',
  },
  data: {
    regex: '(^|/)data/',
    message: 'Only src/dependencies.tsx imports a data layer.',
  },
  presentation: {
    regex: '(^|/)presentation/|^@/dependencies$',
    message: 'Imports point from presentation to domain.',
  },
  platform: {
    regex:
      '^(react|expo|axios|zustand|node:|@react-native|@expo|@/core/(components|theme))',
    message: 'Domain code must not import React, Expo, Node or an HTTP client.',
  },
};

/** Returns a configuration that forbids the named import groups in `files`. */
function restrictImports(files, restrictionNames) {
  const patterns = restrictionNames.map((name) => RESTRICTIONS[name]);
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  {
    ignores: [
      'dist',
      '.expo',
      '.cache',
      'public/generated',
      'test-results',
      'expo-env.d.ts',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    plugins: {
      'simple-import-sort': simpleImportSort,
      'unused-imports': unusedImports,
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports('src/**', ['dev', 'server']),
  restrictImports('src/app/**', ['dev', 'server', 'data']),
  restrictImports('src/core/**', ['dev', 'server', 'features']),
  restrictImports('src/features/*/presentation/**', ['dev', 'server', 'data']),
  restrictImports('src/features/*/data/**', ['dev', 'server', 'presentation']),
  restrictImports('src/features/*/domain/**', [
    'dev',
    'server',
    'data',
    'presentation',
    'platform',
  ]),
  restrictImports('packages/**', ['dev', 'server', 'app', 'platform']),
  restrictImports('server/**', ['dev', 'app']),
]);
