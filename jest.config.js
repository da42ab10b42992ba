const PUBLISHED_AS_ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@noble',
  '@reduxjs',
  '@sentry',
  'react-redux',
  'immer',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${PUBLISHED_AS_ES_MODULES.join('|')}))`,
];

function appAs(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/App'],
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    moduleNameMapper: {
      '^@app/(.*)$': '<rootDir>/App/app/$1',
      '^@dev/(.*)$': '<rootDir>/App/dev/$1',
    },
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/App/dev/testing/setup.js'],
  };
}

module.exports = {
  // A suite's first test also compiles the app.
  testTimeout: 120_000,
  // A worker keeps memory from each suite, and slows down as it grows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { displayName: 'data', roots: ['<rootDir>/Data'], transformIgnorePatterns },
    // The fault tests choose their own platform, so one project is enough.
    {
      ...appAs('ios'),
      testPathIgnorePatterns: ['/App/app/(faults|randomUse)'],
    },
    appAs('android'),
  ],
};
