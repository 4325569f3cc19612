const TRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'get-video-id',
  'gifted-charts-core',
  'uuid',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: import.meta.dirname,
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/setup.js'],
  // React Native's XMLHttpRequest needs a device.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
  transform: { '\\.[jt]sx?$': ['<rootDir>/transformer.mjs', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
});

export default {
  projects: [
    createProject('ios', ['**/*.test.jsx']),
    createProject('android', ['**/{routes,device}.test.jsx']),
  ],
  globalSetup: '<rootDir>/startServer.mjs',
  globalTeardown: '<rootDir>/stopServer.mjs',
  // With a cold cache, two workers transpile the same files at the same time.
  maxWorkers: 1,
  // Also keeps the tests out of the main process, where transpiling would block the server.
  workerIdleMemoryLimit: '2GB',
  testTimeout: 120_000,
};
