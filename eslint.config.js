const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Import date-fns/<function>: Metro bundles the whole index.',
};
const FEATURE_INTERNALS = {
  group: ['@/features/*/*'],
  message: 'Import another feature through its index.ts.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'server/',
    'playwright-report/',
    'apps/mobile/src/api/generated/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      // tsc checks imported names, and these rules parse every dependency to do the same.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'apps/mobile/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', DATE_FNS_INDEX],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './apps/mobile', from: './apps/mobile/dev' },
            { target: `${SOURCE}/!(features)/**`, from: `${SOURCE}/features` },
            { target: `${SOURCE}/{api,i18n,services,ui}/**`, from: `${SOURCE}/review` },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX], patterns: [FEATURE_INTERNALS] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright names a fixture's callback `use`, which the rule mistakes for the React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
