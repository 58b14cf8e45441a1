/** Jest runs every *.test.tsx file under the iOS and Android presets. Vitest runs *.test.ts. */

/** Packages that ship Flow, JSX, TypeScript or only ES modules. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@wuba/react-native-echarts',
  'echarts',
  'zrender',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
  'tinybase',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, transform, setupFiles, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [, babelOptions] = transform['\\.[jt]sx?$'];
  const babel = ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    displayName: platform,
    roots: ['apps/mobile', 'packages', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/jest/environment.js',
    resolver: '<rootDir>/test/support/jest/resolver.js',
    transform: { ...transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    setupFiles: [...setupFiles, '<rootDir>/test/support/jest/native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/jest/bundle-server.js',
  testTimeout: 180_000,
  // The main process is idle, so Jest's default of one worker fewer than the cores wastes one.
  maxWorkers: '100%',
};
