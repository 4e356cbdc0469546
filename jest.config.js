const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'supercluster',
  'kdbush',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test of a file also transforms every module that the app loads lazily.
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios', ['<rootDir>/src/**/*.test.{ts,tsx}', '!**/*.{android,node}.test.*']),
    createPhoneProject('android', [
      '<rootDir>/src/services/**/*.test.{ts,tsx}',
      '!**/*.ios.test.*',
    ]),
    { displayName: 'node', testMatch: ['<rootDir>/**/*.node.test.ts'], moduleNameMapper },
  ],
};
