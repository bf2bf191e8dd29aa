/** Prefixes of the packages that ship ES modules or Flow, which Jest must compile. */
const COMPILED_PACKAGE_PREFIXES = [
  '@exodus/bytes',
  '@expo',
  '@maplibre',
  '@react-native',
  'd3-',
  'dom',
  'entities',
  'expo',
  'html-encoding-sniffer',
  'htmlparser2',
  'p-limit',
  'react-native',
  'standard-navigation',
  'tinybase',
  'yocto-queue',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${COMPILED_PACKAGE_PREFIXES.join('|')}|.*\\.mjs$)`,
  '/node_modules/@react-native/babel-preset/',
];

// Jest's sandbox makes each lookup of a global slow. Minute scans and React make millions.
const sandboxInjectedGlobals = ['Array', 'Math', 'Object', 'Reflect'];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    transform: {
      '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'jest', platform: 'web', isServer: true } }],
    },
    transformIgnorePatterns,
    sandboxInjectedGlobals,
  };
}

function createMobileProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['apps/mobile', 'dev/mobile', 'tests/acceptance'].map(
      (directory) => `<rootDir>/${directory}/**/*.test?(.${platform}).ts?(x)`,
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/mobile/testing/jest-setup.ts'],
    clearMocks: true,
    sandboxInjectedGlobals,
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first screen test of a run compiles every route.
  testTimeout: 120_000,
  projects: [
    createNodeProject('domain', ['packages']),
    createNodeProject('server', ['apps/server', 'dev/server', 'tests/integration']),
    createMobileProject('ios'),
    createMobileProject('android'),
    createNodeProject('e2e', ['tests/e2e']),
  ],
};
