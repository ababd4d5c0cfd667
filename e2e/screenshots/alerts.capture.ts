import { test } from '@playwright/test';
import { captureDataStates, captureScreen, openDemo } from './capture';

test('alert list', async ({ page }) => {
  await openDemo(page, 'engineer', 'alerts');
  await captureDataStates(page, 'alert-list');
});

test('acknowledge sheet', async ({ page }) => {
  await openDemo(page, 'engineer', 'alerts');
  await page.getByRole('button', { name: 'Acknowledge' }).first().click();
  await captureScreen(page, 'alert-acknowledge');
});
