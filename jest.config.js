const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const UNCOMPILED = '(?:jest-)?react-native|@react-native|expo|@expo|nativewind|standard-navigation';
const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babelOptions] = require('jest-expo/jest-preset').transform[SCRIPTS];
// Metro handles `import()` in the app. Under Jest, Babel must.
const plugins = ['@babel/plugin-transform-dynamic-import'];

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
      transform: { [SCRIPTS]: [babelJest, { ...babelOptions, plugins }] },
      transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/testing/empty.js',
        '/platform/databases$': '<rootDir>/testing/phone-databases.ts',
        ...moduleNameMapper,
      },
    },
  ],
};
