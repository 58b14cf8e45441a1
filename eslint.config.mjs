import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'apps/ and packages/ must not import from dev/, test/ or bench/.',
};
const OTHER_WORKSPACE_PATH = {
  regex: '^(\\.\\./)+(apps|packages|mobile|server|domain|protocol)/(src|index|mobile|server)',
  message: 'Import another workspace by its package name.',
};
const NODE_MODULES = { regex: '^node:', message: 'Hermes has no Node.js modules.' };
const REACT = {
  regex: '^(react|react-native|tinybase/ui-react.*)$',
  message: 'The sync engine and the Bluetooth layer must not import React.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB to the bundle.',
};

function forbidWorkspaces(...names) {
  return {
    regex: `^@drying/(${names.join('|')})(/|$)`,
    message: 'Imports point one way: domain, protocol, report, apps, then dev, test and bench.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING, OTHER_WORKSPACE_PATH, ...patterns] },
      ],
    },
  };
}

const MOBILE_PATTERNS = [NODE_MODULES, ICON_BARREL, forbidWorkspaces('server')];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', 'screenshots', '.data']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'bench/peers/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{apps/mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
      ],
    },
  },
  restrictImports(
    ['packages/domain/**'],
    [NODE_MODULES, forbidWorkspaces('protocol', 'report', 'mobile', 'server')],
  ),
  restrictImports(
    ['packages/protocol/**'],
    [NODE_MODULES, forbidWorkspaces('report', 'mobile', 'server')],
  ),
  restrictImports(['packages/report/**'], [NODE_MODULES, forbidWorkspaces('mobile', 'server')]),
  restrictImports(['apps/server/**'], [forbidWorkspaces('mobile')]),
  restrictImports(['apps/mobile/**'], MOBILE_PATTERNS),
  restrictImports(['apps/mobile/src/{sync,bluetooth}/**'], [...MOBILE_PATTERNS, REACT]),
);
