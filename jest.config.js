const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
]

function defineProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  // A file's first test includes the time to transform and load every route.
  testTimeout: 180_000,
  // Each file loads the app anew, and a worker otherwise grows past 3 GB.
  workerIdleMemoryLimit: '1GB',
}
