const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          configFile: './dev/testing/babel.config.js',
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 300_000,
  // Each screen test file loads most of the app, and a worker is slow to release it.
  workerIdleMemoryLimit: '1GB',
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'domain',
      roots: ['<rootDir>/packages/domain'],
      transform: { '\\.ts$': 'babel-jest' },
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
