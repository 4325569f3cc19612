import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { migrateDatabase } from '@levelpitch/backend/src/db/migrate.js';
import { dropDatabase, ensureDatabase } from '../dev/databases.js';

const RESULTS_DIRECTORY = 'test-results';
const TEMPLATE_DATABASE = `levelpitch_test_template_${process.pid}`;
const JEST_REPORT = `${RESULTS_DIRECTORY}/jest.json`;
const SCREENS_REPORT = `${RESULTS_DIRECTORY}/screens.json`;

const countJestResults = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
});

const countPlaywrightResults = ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected,
});

const NODE_TESTS = {
  script: `test:node -- --json --outputFile=${JEST_REPORT}`,
  reportPath: JEST_REPORT,
  countResults: countJestResults,
};
const SCREEN_TESTS = {
  script: `test:screens -- --json --outputFile=${SCREENS_REPORT}`,
  reportPath: SCREENS_REPORT,
  countResults: countJestResults,
};
const BROWSER_TESTS = {
  script: 'test:browser',
  reportPath: `${RESULTS_DIRECTORY}/browser.json`,
  countResults: countPlaywrightResults,
};

/** A step without a `reportPath` counts as one test. */
async function runStep({ script, reportPath, countResults }) {
  const child = spawn(`npm run ${script}`, { shell: true, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  const exitCounts = exitCode === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
  if (!reportPath || !existsSync(reportPath)) return exitCounts;

  const { passed, failed } = countResults(JSON.parse(readFileSync(reportPath)));
  return { passed, failed: Math.max(failed, exitCounts.failed) };
}

const results = [];

async function runInOrder(...steps) {
  for (const step of steps) results.push(await runStep(step));
}

rmSync(RESULTS_DIRECTORY, { recursive: true, force: true });
mkdirSync(RESULTS_DIRECTORY);

// Copying a migrated database is faster than migrating one for each test server.
await migrateDatabase(await ensureDatabase(TEMPLATE_DATABASE), console);
process.env.TEST_DATABASE_TEMPLATE = TEMPLATE_DATABASE;
// A test's commits need not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';
// With a larger young generation, Babel and ESLint spend less time collecting garbage.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

await Promise.all([
  runInOrder({ script: 'build' }, NODE_TESTS),
  runInOrder({ script: 'lint' }),
  runInOrder(SCREEN_TESTS),
]);
await runInOrder(BROWSER_TESTS);
await dropDatabase(TEMPLATE_DATABASE);

const passedCount = results.reduce((sum, { passed }) => sum + passed, 0);
const failedCount = results.reduce((sum, { failed }) => sum + failed, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
