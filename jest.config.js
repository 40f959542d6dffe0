const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const UNCOMPILED = '(?:jest-)?react-native|@react-native|expo|@expo|nativewind|standard-navigation';

module.exports = {
  globalSetup: './testing/build-core.js',
  // The first test of a screen also pays for compiling React Native.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{core,lib,locales,server,tools}/**/*.test.ts'],
      transform: { '\\.ts$': '<rootDir>/testing/transform.js' },
      moduleNameMapper,
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/lib/**/*.test.tsx'],
      setupFiles: ['<rootDir>/testing/phone-modules.js'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/testing/empty.js',
        '/platform/databases$': '<rootDir>/testing/phone-databases.ts',
        ...moduleNameMapper,
      },
    },
  ],
};
