import { spawnSync } from 'node:child_process';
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

/** A step without a `reportPath` counts as one test. */
const STEPS = [
  { script: 'lint' },
  { script: 'build' },
  { script: 'test:bundles' },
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
  {
    script: 'test:browser',
    reportPath: `${RESULTS_DIRECTORY}/browser.json`,
    countResults: countPlaywrightResults,
  },
];

function runStep({ script, reportPath, countResults }) {
  const { status } = spawnSync(`npm run ${script}`, { shell: true, stdio: 'inherit' });
  const exitCounts = status === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
  if (!reportPath || !existsSync(reportPath)) return exitCounts;

  const { passed, failed } = countResults(JSON.parse(readFileSync(reportPath)));
  return { passed, failed: Math.max(failed, exitCounts.failed) };
}

rmSync(RESULTS_DIRECTORY, { recursive: true, force: true });
mkdirSync(RESULTS_DIRECTORY);

const total = { passed: 0, failed: 0 };
for (const step of STEPS) {
  const { passed, failed } = runStep(step);
  total.passed += passed;
  total.failed += failed;
}

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
