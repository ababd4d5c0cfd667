import { defineConfig } from '@playwright/test';
import { PREVIEW_URL, REPOSITORY_ROOT } from '../../dev/environment/settings';
import { PHONE_BROWSER_OPTIONS } from '../support/browserOptions';

export default defineConfig({
  testMatch: '*.capture.ts',
  outputDir: '../../test-results/screenshots',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_BROWSER_OPTIONS,
    baseURL: PREVIEW_URL,
    deviceScaleFactor: 2,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: '390', use: { viewport: { width: 390, height: 844 } } },
    { name: '320', use: { viewport: { width: 320, height: 640 } } },
  ],
  webServer: {
    command: 'npm run dev -- --preview-only',
    cwd: REPOSITORY_ROOT,
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 240_000,
  },
});
