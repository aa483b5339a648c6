const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const CONFIG_FILES = ['**/*.js', '*.config.ts'];

// Each directory under src/ with the directories that it must not import values from.
const FORBIDDEN_LAYERS = {
  screens: ['navigation'],
  components: ['navigation', 'screens'],
  hooks: ['navigation', 'screens', 'components'],
  stores: ['navigation', 'screens', 'components', 'hooks'],
  services: ['navigation', 'screens', 'components', 'hooks', 'stores'],
  utils: ['navigation', 'screens', 'components', 'hooks', 'stores'],
};

const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  message: 'The root import adds 2.6 MB. Import lucide-react-native/icons/NAME.',
  allowTypeImports: true,
};
const OUTSIDE_SOURCE_IMPORT = {
  regex: '^(\\.\\./)+(dev|test|e2e|server)/',
  message: 'src/ must not import from dev/, test/, e2e/ or server/.',
};
const DIRECT_FETCH_IMPORT = {
  regex: '^axios$|^@tanstack/react-query$|^@/services/api/generated/(sdk|client|@tanstack)',
  message: 'Fetch data in a hook under src/hooks.',
  allowTypeImports: true,
};

function restrictImports(extraPatterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [LUCIDE_ROOT_IMPORT], patterns: [OUTSIDE_SOURCE_IMPORT, ...extraPatterns] },
    ],
  };
}

const layerConfigs = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  files: [`src/${layer}/**`],
  ignores: TEST_FILES,
  rules: restrictImports([
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      message: 'Imports go one way: navigation → screens → hooks → stores → services.',
      allowTypeImports: true,
    },
    ...(['screens', 'components'].includes(layer) ? [DIRECT_FETCH_IMPORT] : []),
  ]),
}));

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'src/services/api/generated/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // TypeScript checks these, and the plugin would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([]),
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      // Node and Chromium have all of Intl, so no test would catch these.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
          message: 'Hermes supports only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
        },
        {
          selector:
            "MemberExpression[property.name='formatToParts'], Property[key.name=/^(notation|signDisplay)$/]",
          message: 'Hermes on iOS lacks formatToParts, notation and signDisplay.',
        },
      ],
    },
  },
  layerConfigs,
  {
    files: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
]);
