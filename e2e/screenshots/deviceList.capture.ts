import { test } from '@playwright/test';
import { getDemoQrCode } from '../../dev/demo/demoDevices';
import { getVisibleText, pressButton, scanCode } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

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

test('device picker', async ({ page }) => {
  await openDemo(page, 'engineer', 'reports/new');
  await waitUntilLoaded(page);
  await captureScreen(page, 'device-picker');

  await pressButton(page, 'Scan the QR label');
  await scanCode(page, getDemoQrCode('AC-2024-002'));
  await getVisibleText(page, 'Continue').waitFor();
  await captureScreen(page, 'device-picker-scanned');
});
