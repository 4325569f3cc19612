import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'test-results/browser',
  reporter: [['list'], ['json', { outputFile: 'test-results/browser.json' }]],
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
