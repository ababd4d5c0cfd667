import { defineConfig } from '@playwright/test';
import { PHONE_BROWSER_OPTIONS } from './support/browserOptions';
import { TEST_PREVIEW_URL } from './support/testEnvironment';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results/e2e',
  globalSetup: './support/globalSetup.ts',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE_BROWSER_OPTIONS, baseURL: TEST_PREVIEW_URL, screenshot: 'only-on-failure' },
});
