import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'release/**'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const theApp = {
  group: ['@dlt/mobile', '@dlt/mobile/*', '**/mobile/**'],
  message: 'Only the app imports the app.',
};
const theServer = {
  group: ['@dlt/server', '@dlt/server/*', '**/server/**'],
  message: 'Only the server imports the server.',
};

const theTools = {
  group: ['**/demo/**', '**/cli/**'],
  message: 'The product works without the demo and the command line.',
};
const theFeatures = {
  group: ['**/features', '**/features/**'],
  message: 'Features build on the plumbing, which knows none of them.',
};
const theScreens = {
  group: ['**/app/**'],
  message: 'Screens build on the shared parts, which know none of them.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/public/',
    'data/',
    'test-results/',
    'playwright-report/',
  ]),
  {
    ignores: ['apps/mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc resolves imports, and knows the `@/` alias.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      ...forbidImports(theServer),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'apps/server/src/db/schema/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['packages/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbidImports(theApp, theServer, { group: ['node:*'], message: 'The rules do no I/O.' }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The rules take `now` as an argument.',
        },
      ],
    },
  },
  { files: ['apps/server/**/*.ts'], rules: forbidImports(theApp) },
  {
    files: ['apps/server/src/features/**/*.ts'],
    ignores: TESTS,
    rules: forbidImports(theApp, theTools),
  },
  {
    files: ['apps/server/src/{db,http,region,runtime}/**/*.ts'],
    ignores: TESTS,
    rules: forbidImports(theApp, theTools, theFeatures),
  },
  {
    files: ['apps/mobile/{components,config,constants,device,hooks,store,utils}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbidImports(theServer, theScreens),
  },
  {
    files: ['scripts/*.js'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly', URL: 'readonly' } },
  },
  // Fixtures name what they need by destructuring, even when that is nothing.
  {
    files: TESTS.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { 'no-empty-pattern': 'off' },
  },
);
