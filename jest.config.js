// The phone's time zone must not affect any date, so the tests run in one that is far from the properties'.
process.env.TZ = 'Pacific/Auckland';

const PACKAGES_TO_TRANSFORM = [
  '(@)?react-native',
  '(@)?expo',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
