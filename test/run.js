import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const RESULTS_DIRECTORY = 'test-results';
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

/** Stages run in order, and the steps of a stage run concurrently. */
const STAGES = [
  [{ script: 'lint' }, { script: 'build' }, { script: 'test:bundles' }],
  [
    {
      script: `test:node -- --json --outputFile=${JEST_REPORT}`,
      reportPath: JEST_REPORT,
      countResults: countJestResults,
    },
    {
      script: `test:screens -- --json --outputFile=${SCREENS_REPORT}`,
      reportPath: SCREENS_REPORT,
      countResults: countJestResults,
    },
  ],
  [
    {
      script: 'test:browser',
      reportPath: `${RESULTS_DIRECTORY}/browser.json`,
      countResults: countPlaywrightResults,
    },
  ],
];

/** A step without a `reportPath` counts as one test. */
async function runStep({ script, reportPath, countResults }) {
  const child = spawn(`npm run ${script}`, { shell: true, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  const exitCounts = exitCode === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
  if (!reportPath || !existsSync(reportPath)) return exitCounts;

  const { passed, failed } = countResults(JSON.parse(readFileSync(reportPath)));
  return { passed, failed: Math.max(failed, exitCounts.failed) };
}

rmSync(RESULTS_DIRECTORY, { recursive: true, force: true });
mkdirSync(RESULTS_DIRECTORY);

const results = [];
for (const steps of STAGES) results.push(...(await Promise.all(steps.map(runStep))));

const passedCount = results.reduce((sum, { passed }) => sum + passed, 0);
const failedCount = results.reduce((sum, { failed }) => sum + failed, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
