import { availableParallelism } from 'node:os';

// More workers would exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKERS = 3;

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
  maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
  // Only for a test that hangs: seeding takes a minute on a slow machine.
  testTimeout: 300_000,
};
