import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const RESULTS = 'test-results';
const JEST_REPORT = `${RESULTS}/jest.json`;

/** A step with no report counts as one test. */
const STEPS = [
  { script: 'lint' },
  {
    script: `test:node -- --json --outputFile=${JEST_REPORT}`,
    report: JEST_REPORT,
    count: (jest) => [jest.numPassedTests, jest.numFailedTests + jest.numRuntimeErrorTestSuites],
  },
];

rmSync(RESULTS, { recursive: true, force: true });
mkdirSync(RESULTS);

const total = { passed: 0, failed: 0 };
for (const { script, report, count } of STEPS) {
  const succeeded = spawnSync(`npm run ${script}`, { shell: true, stdio: 'inherit' }).status === 0;
  const [passed, failed] =
    report && existsSync(report) ? count(JSON.parse(readFileSync(report))) : [Number(succeeded), 0];
  total.passed += passed;
  total.failed += succeeded ? failed : Math.max(failed, 1);
}

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
