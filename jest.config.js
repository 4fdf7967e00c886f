const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

/** A `.test.ts` file runs in plain Node, which also shows that the logic needs no React Native. */
const logic = {
  displayName: 'logic',
  roots: ['<rootDir>/test/unit'],
  testMatch: ['**/*.test.ts'],
  // A global lookup is slow in Jest's sandbox, and the simulations make millions of them.
  sandboxInjectedGlobals: [
    'Array',
    'Date',
    'JSON',
    'Map',
    'Math',
    'Object',
    'Promise',
    'Reflect',
    'Set',
    'Symbol',
  ],
};

const screens = {
  displayName: 'screens',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

module.exports = {projects: [logic, screens], testTimeout: 120_000};
