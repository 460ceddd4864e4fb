const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus',
  '@gorhom',
  '@likashefqet',
  'nativewind',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: {
    ...sharedOptions.moduleNameMapper,
    // Metro bundles this source. The CommonJS build's worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    // exceljs, the tests' independent reader, needs the Node build of uuid.
    '^uuid$': require.resolve('uuid', { paths: [require.resolve('exceljs')] }),
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.tsx', '**/*.service.test.ts'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
  transform: { '\\.xlsx$': 'jest-expo/src/preset/assetFileTransformer.js' },
  setupFilesAfterEnv: ['<rootDir>/test/setupStores.ts', '<rootDir>/test/setupPhone.ts'],
});

module.exports = {
  // The first screen test of a run transforms React Native, which takes about 30 s.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.service.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupStores.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
