const TRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'get-video-id',
  'uuid',
];

export default {
  preset: 'jest-expo',
  rootDir: '../..',
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.jsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 120_000,
};
