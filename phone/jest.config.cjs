const PACKAGES_TO_COMPILE =
  '(jest-)?react-native|@react-native|expo|@expo|@shopify|standard-navigation|victory-native|d3-|internmap|uuid|axios';

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.js'],
  setupFiles: ['<rootDir>/test/native/nativeModules.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_COMPILE}))`],
});

module.exports = { projects: ['android', 'ios'].map(projectFor), testTimeout: 300_000 };
