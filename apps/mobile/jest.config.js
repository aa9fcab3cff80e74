const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Published only as ES modules, so Babel has to transform them.
const ES_MODULE_PACKAGES = ['@formatjs', '@shopify/flash-list', 'uqr'];

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      // expo-router's test library installs this mock, which crashes when a sheet closes.
      '^react-native-reanimated/mock$': 'react-native-reanimated/src/index',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming the modules that it renders.
  testTimeout: 60_000,
};
