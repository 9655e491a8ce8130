import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/*.fixtures.*', 'test/**'];

/** The server's modules, lowest row first. A module imports from its own row or those below. */
const MODULE_ROWS = [
  ['accounts', 'area'],
  ['places', 'payments', 'balances', 'notifications', 'alerts', 'files'],
  ['children', 'drivers'],
  ['rides'],
  ['packages', 'dispatch', 'tracking', 'shares', 'ratings', 'earnings', 'chat', 'sos'],
  ['checkout', 'onboarding', 'removals', 'support', 'sockets', 'pages', 'health'],
];

const moduleFolder = (name) => `backend/src/modules/${name}`;

const forbiddenImports = [
  { target: ['apps', 'backend', 'packages'], from: ['dev', 'test'] },
  { target: 'packages', from: ['apps', 'backend'] },
  { target: 'apps', from: 'backend' },
  { target: 'packages/domain', from: ['packages/client', 'packages/ui'] },
  { target: ['backend/src/common', 'backend/src/infra'], from: 'backend/src/modules' },
  ...MODULE_ROWS.slice(0, -1).map((row, index) => ({
    target: row.map(moduleFolder),
    from: MODULE_ROWS.slice(index + 1)
      .flat()
      .map(moduleFolder),
  })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.area*', 'test-results', 'dev/phone/public/*.mjs']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: forbiddenImports }] },
  },
  {
    files: ['apps/**', 'packages/{client,ui}/**', 'dev/phone/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}', '**/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['{apps/mobile,dev/phone}/**/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
