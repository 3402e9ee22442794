// Packages that ship ES modules or TypeScript, beyond those that jest-expo already transforms.
const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@shopify/flash-list',
  'phosphor-react-native',
  'react-error-boundary',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);

  return {
    displayName: platform,
    preset,
    testMatch: [
      '<rootDir>/test/**/*.test.{ts,tsx}',
      `<rootDir>/test/**/*.test.${platform}.{ts,tsx}`,
    ],
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The React Native build of axios needs XMLHttpRequest, which Node does not have.
    moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
    restoreMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
