const PACKAGES_TO_TRANSFORM = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
