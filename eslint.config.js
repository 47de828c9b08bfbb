import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports run one way: dev and test, then mobile or server, then core. */
function mayNotImport(folder, places, packages = []) {
  const regex = `^(@lanyard/|(\\.\\./)+)(${places.join('|')})(/|$)`;
  const patterns = [{ regex, message: `${folder}/ may not import from there.` }];
  if (packages.length) patterns.push({ group: packages, message: `${folder}/ must run everywhere.` });
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', '.data', 'test-results', 'server/platform/database/tables.ts'] },
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      // The type checker answers these, and far sooner.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  mayNotImport(
    'core',
    ['mobile', 'server', 'dev', 'test'],
    ['node:*', 'react', 'react-native*', 'expo', 'expo-*'],
  ),
  mayNotImport('server', ['mobile', 'dev', 'test']),
  mayNotImport('mobile', ['server', 'dev', 'test']),
]);
