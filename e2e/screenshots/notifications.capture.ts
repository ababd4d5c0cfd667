import { test } from '@playwright/test';
import { denyPermission, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

test('notification list', async ({ page }) => {
  await openDemo(page, 'sales', 'notifications');
  await captureDataStates(page, 'notifications');
});

test('notification permission denied', async ({ page }) => {
  await denyPermission(page, 'notifications');
  await openDemo(page, 'engineer', 'notifications');
  await waitUntilLoaded(page);
  await captureScreen(page, 'notifications-denied');
});

test('banner with a forbidden target', async ({ page }) => {
  await openDemo(page, 'inspector');
  await page.evaluate(() => window.emitNotification());
  await captureScreen(page, 'notifications-banner');

  await page.evaluate(() => window.emitNotification());
  await pressButton(page, /High temperature/);
  await captureScreen(page, 'notifications-forbidden-target');
});
