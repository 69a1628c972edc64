const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'playwright.config.ts']

const HERMES_MESSAGE = 'Hermes does not implement this API.'
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  "[object.callee.object.name!='Object']" +
  '[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]'

const RUNTIME_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native|node:)',
  message: 'Packages run on Hermes, in browsers and on Node, so they import none of their modules.',
}
const STAND_IN_IMPORTS = {
  regex: '^[./]+/(dev|test)/|^@tallyword/\\w+/testing$',
  message: 'Production code imports nothing from dev/ or test/.',
}
const LUCIDE_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel doubles the module count.',
}
const DEVICE_IMPORTS = {
  regex: '/platform/device/',
  message: 'Only an entry point imports a device implementation. Use useDependencies().',
}
const FEATURE_IMPORTS = {
  regex: '/features/',
  message: 'Shared code does not depend on a feature.',
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_IN_IMPORTS, ...patterns] }] },
  }
}

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript and the bundlers report these, and the rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['apps/site/src/**'], []),
  restrictImports(['packages/*/src/**'], [RUNTIME_IMPORTS]),
  restrictImports(
    ['packages/core/src/**'],
    [RUNTIME_IMPORTS, { regex: '^@tallyword/', message: 'core depends on no other workspace.' }],
  ),
  restrictImports(['apps/mobile/{src/**,index.tsx}'], [LUCIDE_BARREL_IMPORT]),
  restrictImports(['apps/mobile/src/{app,features}/**'], [LUCIDE_BARREL_IMPORT, DEVICE_IMPORTS]),
  restrictImports(
    ['apps/mobile/src/{components,hooks,platform,theme,i18n}/**'],
    [LUCIDE_BARREL_IMPORT, DEVICE_IMPORTS, FEATURE_IMPORTS],
  ),
)
