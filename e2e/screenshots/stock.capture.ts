import { test } from '@playwright/test';
import { getVisibleText } from '../support/phone';
import { captureDataStates, captureScreen, openDemo } from './capture';

test('machine stock', async ({ page }) => {
  await openDemo(page, 'sales', 'stock/machines');
  await captureDataStates(page, 'stock-machines');
});

test('model filter', async ({ page }) => {
  await openDemo(page, 'sales', 'stock/machines');
  await page.getByRole('searchbox').fill('XK');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'stock-machines-no-results');
});

test('post-treatment stock', async ({ page }) => {
  await openDemo(page, 'engineer', 'stock/post-treatment');
  await captureDataStates(page, 'stock-post-treatment');
});
