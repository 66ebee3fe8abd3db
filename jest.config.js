const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testMatch: ['**/*.test.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@notifee|@react-navigation|@shopify/flash-list|standard-navigation|mobx|victory))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for loading React Native.
  testTimeout: 60_000,
};
