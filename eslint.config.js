import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

/** Each of core's folders imports only from those before it. */
const CORE_LAYERS =
  'input records time money search actions conflicts shop stock customers expenses repairs sales payments alerts lists reports sync'.split(
    ' ',
  );
const IMPURE = ['react*', 'node:*', 'kysely', 'axios', '**/server/**', '**/app/**'];

export default defineConfig(
  { ignores: ['dist', 'data', '.cache', '**/.expo', 'app/android', 'app/ios', 'test-results'] },
  {
    files: ['app/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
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
  forbid(['core/src/**'], IMPURE, 'Core is pure.'),
  ...CORE_LAYERS.map((folder, index) =>
    forbid(
      [`core/src/${folder}/**`],
      [...IMPURE, ...[...CORE_LAYERS.slice(index + 1), 'catalogue'].map((later) => `../${later}`)],
      'Core is pure, and its folders depend one way.',
    ),
  ),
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
