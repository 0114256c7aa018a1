import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  { ignores: ['dist', 'data', '.cache', '**/.expo', 'app/android', 'app/ios', 'test-results'] },
  {
    files: ['app/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
      // Only matters with the React Compiler, which is off.
      'react-hooks/preserve-manual-memoization': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], ignores: ['app/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { 'no-undef': 'error', 'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },

  // Imports run one way: screens → data → core, and routes → store → core.
  forbid(['core/src/**'], ['react*', 'node:*', 'kysely', 'axios', '**/server/**', '**/app/**'], 'Core is pure.'),
  forbid(
    ['server/src/store/**'],
    ['**/routes/**', '**/http/**', '**/cli/**', 'fastify'],
    'The store knows nothing of HTTP.',
  ),
  forbid(
    ['app/src/data/**'],
    ['**/screens/**', '**/components/**', '**/navigation/**'],
    'Data knows nothing of screens.',
  ),
  forbid(
    ['app/src/components/**'],
    ['**/data/**', '**/screens/**', '**/ShopContext', '**/hooks/**'],
    'Components know nothing of data.',
  ),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core has no clock: the time is given to it.',
        },
      ],
    },
  },
);
