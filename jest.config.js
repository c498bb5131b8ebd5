import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Packages published as untranspiled React Native code or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'entities',
  'fast-xml-builder',
  'flatbush',
  'flatqueue',
  'is-network-error',
  'kdbush',
  'p-(queue|retry|timeout)',
  'point-in-polygon-hao',
  'polylabel',
  'quick-lru',
  'react-error-boundary',
  'robust-predicates',
  'stemmer',
  'tinyqueue',
  'unpdf',
  'uuid',
];

const PDF_JS = { '/unpdf/dist/.*\\.mjs$': '<rootDir>/__tests__/support/transformPdfJs.js' };

const common = {
  roots: ['<rootDir>/src', '<rootDir>/pipeline', '<rootDir>/__tests__', '<rootDir>/__mocks__'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** `*.phone.test.js` runs twice, as iOS and as Android, on the native modules' interfaces. */
function phoneProject({ watchPlugins, ...preset }) {
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    ...common,
    testMatch: ['<rootDir>/__tests__/**/*.phone.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...PDF_JS, ...preset.transform, '\\.mjs$': babel },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '/assets/register/register\\.db$': '<rootDir>/__tests__/support/bundledRegister.js',
      '/assets/register/register-ground\\.db$': '<rootDir>/__tests__/support/bundledGround.js',
      '/assets/register/manifest\\.json$': '<rootDir>/.cache/registers/sample/manifest.json',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPhone.js'],
  };
}

export default {
  globalSetup: '<rootDir>/__tests__/support/buildRegisters.js',
  // React Native loads its modules on first use, so a first test waits for Babel on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'Node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.js$'],
      transform: {
        ...PDF_JS,
        '\\.m?js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }],
      },
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUp.js'],
    },
    phoneProject(iosPreset),
    phoneProject(androidPreset),
  ],
  collectCoverageFrom: ['App.js', 'src/**/*.js', 'pipeline/**/*.js', '!**/*.web.js'],
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { statements: 80, branches: 80, functions: 80, lines: 80 } },
};
