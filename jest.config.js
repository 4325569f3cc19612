import { availableParallelism } from 'node:os';

// More workers would exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKERS = 3;

export default {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
