const path = require('node:path');

const packageFolder = (name) => path.dirname(require.resolve(`${name}/package.json`));
// Packages that ship ES modules or JSX only.
const UNCOMPILED = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation', '@notifee', 'lucide'];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      // These run in Node itself, outside the app's sandbox.
      '/test-support/',
      '/serverEnvironment.js$',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest has no XMLHttpRequest, and the tests make real calls.
      '^axios$': path.join(packageFolder('axios'), 'dist/node/axios.cjs'),
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(projectFor),
  // Generous, because the first test of a run compiles React Native.
  testTimeout: 180_000,
  maxWorkers: 2,
};
