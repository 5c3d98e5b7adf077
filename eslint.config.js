import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const workspaces = ['shared', 'database', 'report', 'ai', 'api', 'mobile'];

/** Lets a workspace's source import the named workspaces and no other, by name or by path. */
const mayImport = (folder, allowed) => ({
  files: [`${folder}/src/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@homeed/(${workspaces.filter((name) => !allowed.includes(name)).join('|')})(/|$)`,
            message: `${folder} may import only: ${allowed.join(', ') || 'libraries'}.`,
          },
          {
            regex: `^(\\.\\./)+((apps|services|packages)/)?(${workspaces.join('|')})/src/`,
            message: 'Import another workspace by its package name.',
          },
        ],
      },
    ],
  },
});

export default tseslint.config(
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      '.yarn',
      'data',
      'apps/mobile/{ios,android}',
      'packages/database/src/generated',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,services,packages}/*/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    // Metro, Babel, Expo's plugins and Jest's mock factories load modules with require.
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayImport('packages/shared', []),
  mayImport('packages/database', ['shared']),
  mayImport('packages/report', ['shared']),
  mayImport('services/ai', ['shared']),
  mayImport('services/api', ['shared', 'database', 'report', 'ai']),
  mayImport('apps/mobile', ['shared']),
);
