import { test } from '@playwright/test';
import { getVisibleText } from '../support/phone';
import { captureDataStates, captureScreen, openDemo } from './capture';

test('device list', async ({ page }) => {
  await openDemo(page, 'engineer', 'devices');
  await captureDataStates(page, 'device-list');
});

test('device search', async ({ page }) => {
  await openDemo(page, 'engineer', 'devices');
  await page.getByRole('searchbox').fill('yangtze');
  await getVisibleText(page, /^Yangtze/)
    .first()
    .waitFor();
  await captureScreen(page, 'device-list-long-name');

  await page.getByRole('searchbox').fill('XK-900');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'device-list-no-results');
});
