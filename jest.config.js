const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@dicebear',
  '@gorhom',
  '@shopify/flash-list',
  'p-timeout',
  'phosphor-react-native',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    cacheDirectory: '<rootDir>/.work/jest',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/nativeModules.ts',
      '<rootDir>/test/native/firebaseMocks.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
