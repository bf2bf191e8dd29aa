const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const MOBILE_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.*', '**/testing/**', 'tests/**'];

const DESIGN_TOKENS = ['ui/colors.ts', 'ui/theme.ts', 'ui/tokens.ts'];
const SHARED_LAYERS = ['services', 'ui', 'store', 'tasks', 'hooks', 'components'];

/** What each directory of the app may import from the app, besides itself. */
const ALLOWED_IMPORTS = {
  services: [],
  ui: [],
  store: ['services', 'ui'],
  tasks: ['services', 'ui', 'store'],
  hooks: ['services', 'ui', 'store', 'tasks'],
  components: ['services', 'ui', 'store', 'tasks', 'hooks'],
  ...Object.fromEntries(
    readdirSync(path.join(__dirname, MOBILE_SOURCE, 'features')).map((name) => [
      `features/${name}`,
      SHARED_LAYERS,
    ]),
  ),
  app: [...SHARED_LAYERS, 'features'],
  widgets: DESIGN_TOKENS,
  adapters: ['services', 'widgets', ...DESIGN_TOKENS],
};

const IMPORT_ZONES = [
  { target: 'packages', from: ['apps', 'dev'] },
  { target: 'packages/api-contract', from: 'packages/domain' },
  { target: 'apps', from: 'dev' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `${MOBILE_SOURCE}/${directory}`,
    from: MOBILE_SOURCE,
    except: [directory, ...allowedPaths],
    message: 'See the import rules in docs/architecture.md.',
  })),
];

/** Every native library, except those that only draw or navigate. */
const DEVICE_LIBRARIES = {
  patterns: [
    {
      regex:
        '^(expo-(?!router|linear-gradient|status-bar)|react-native-(?!gesture-handler|keyboard-controller|safe-area-context|svg)|@react-native-|@maplibre/|@expo/ui)',
      message: 'Only adapters and widgets import device libraries.',
    },
  ],
  paths: [
    {
      name: 'react-native',
      importNames: ['ActionSheetIOS', 'Alert', 'AppState', 'Linking', 'Share', 'Vibration'],
      message: 'Use the service.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'apps/mobile/ios', 'apps/mobile/android']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.d.ts', '.js'] },
      },
    },
    rules: {
      // TypeScript checks these, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // react-native-svg deprecates x and y as transforms, which also marks them as positions.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [`${MOBILE_SOURCE}/**`],
    ignores: [`${MOBILE_SOURCE}/{adapters,widgets}/**`, ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', DEVICE_LIBRARIES] },
  },
  {
    files: ['packages/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['packages/**', `${MOBILE_SOURCE}/**`],
    ignores: [`${MOBILE_SOURCE}/adapters/**`, ...TEST_FILES],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take the time as a parameter, or from Clock.',
        },
      ],
    },
  },
  { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
]);
