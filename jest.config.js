const reactNative = require('@react-native/jest-preset/jest-preset');

const shared = {
  cacheDirectory: '<rootDir>/out/cache/jest',
  roots: ['<rootDir>/test'],
};

const onNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testMatch: folders.map(folder => `<rootDir>/test/${folder}/**/*.test.ts`),
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
});

/** Libraries that reach a phone as ES modules, which Jest must compile. */
const esModules = [
  '@notifee',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'nanoid',
  'react-redux',
];

const onPhone = platform => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...reactNative.haste, defaultPlatform: platform },
  testMatch: ['<rootDir>/test/components/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${esModules.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('domain', ['domain', 'store']),
    onNode('server', ['server', 'gateways', 'simulation']),
    onNode('rules', ['rules']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
