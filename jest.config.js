const preset = require('@react-native/jest-preset');

const TRANSFORMED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@bugsnag',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'expo[^/]*',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    ...preset,
    displayName: platform,
    haste: {...preset.haste, defaultPlatform: platform},
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/jest'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '\\.css$': '<rootDir>/jest/emptyModule.js',
    },
    transform: {
      '\\.(js|jsx|mjs|ts|tsx)$': [
        'babel-jest',
        {caller: {name: 'metro', bundler: 'metro', platform}},
      ],
      '\\.(png|webp)$':
        '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
};
