const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
];

module.exports = {
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile/src', '<rootDir>/dev/tests'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/tests/support/mockNativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/tests/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      // The react-native export condition selects the browser build, which has no http adapter.
      '^axios$': require.resolve('axios'),
      // Metro also uses src. The CommonJS build's worklets load all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  })),
};
