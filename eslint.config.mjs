import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Top-level directories that each directory's source must not import. */
const FORBIDDEN_IMPORTS = {
  dev: ['test', 'bench'],
  scripts: ['test', 'bench'],
  mobile: ['test', 'bench', 'scripts', 'dev', 'server'],
  server: ['test', 'bench', 'scripts', 'dev', 'mobile'],
  content: ['test', 'bench', 'scripts', 'dev', 'mobile', 'server'],
  contract: ['test', 'bench', 'scripts', 'dev', 'mobile', 'server', 'content'],
};

function createImportRule([directory, forbiddenDirectories]) {
  const pattern = {
    regex: `^(@dove-va/|(\\.\\./)+)(${forbiddenDirectories.join('|')})(/|$)`,
    message: `${directory}/ must not import from ${forbiddenDirectories.join(', ')}.`,
  };
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'mobile/{android,ios}',
    '**/maplibre-gl-worker.mjs',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  Object.entries(FORBIDDEN_IMPORTS).map(createImportRule),
);
