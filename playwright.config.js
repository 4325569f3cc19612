import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/support/chromium.js';

// A page that lives for a few seconds gains less from V8's optimizing compilers than they cost.
const NO_OPTIMIZER = '--js-flags=--no-maglev --no-turbofan';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'test-results/browser',
  reporter: [['list'], ['json', { outputFile: 'test-results/browser.json' }]],
  // The tests of everyScreen run one after another, so they start first.
  projects: [
    { name: 'seeded', testMatch: 'everyScreen.spec.js' },
    {
      name: 'isolated',
      testIgnore: 'everyScreen.spec.js',
      use: { launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, NO_OPTIMIZER] } },
    },
  ],
  build: { external: ['**/{backend,dev,domain}/**'] },
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    // Otherwise each test's server compresses the whole bundle again.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
