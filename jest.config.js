export default {
  projects: [
    { roots: ['<rootDir>/test/domain'], testMatch: ['**/*.test.js'], transform: {} },
    {
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/domain/'],
      testEnvironment: '<rootDir>/test/support/jest/environment.js',
      transform: { '\\.js$': '<rootDir>/test/support/jest/transformer.js' },
      transformIgnorePatterns: ['/node_modules/', '<rootDir>/test/support/jest/'],
    },
  ],
  // More workers would exceed PostgreSQL's default limit of 100 connections.
  maxWorkers: 3,
  // Only for a test that hangs: seeding takes a minute on a slow machine.
  testTimeout: 300_000,
};
