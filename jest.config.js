// Logic runs in plain Node. Screens and device adapters run under both phone presets.
const { transformIgnorePatterns: presetIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = '@exodus/bytes|d3-|internmap|stemmer|uqr';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: presetIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

function createNodeProject(displayName, testPathOptions) {
  return {
    ...sharedOptions,
    displayName,
    ...testPathOptions,
    testEnvironment: 'node',
    transform: { '\\.(m?js|ts)$': 'babel-jest' },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/__tests__/**/*.test.tsx',
      '<rootDir>/__tests__/src/services/device/**/*.test.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPhonePreset.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
  };
}

module.exports = {
  maxWorkers: '100%',
  // With a cold cache, the first test of a worker also transforms React Native.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/(corpus|native|src/services/device)/'],
    }),
    createNodeProject('corpus', { testMatch: ['<rootDir>/__tests__/corpus/**/*.test.ts'] }),
    createNodeProject('native', { testMatch: ['<rootDir>/__tests__/native/**/*.test.ts'] }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
