import { test } from '@playwright/test';
import { getVisibleText, goOffline, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo } from './capture';

test('filing list', async ({ page }) => {
  await openDemo(page, 'sales', 'filings');
  await captureDataStates(page, 'filing-list');
});

test('reviewed filings', async ({ page }) => {
  await openDemo(page, 'sales', 'filings');
  await getVisibleText(page, 'Open customer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'filing-list-reviewed');
});

test('filing form', async ({ page }) => {
  await openDemo(page, 'sales', 'filings/new');
  await captureScreen(page, 'filing-form-empty');

  await pressButton(page, 'Submit filing');
  await captureScreen(page, 'filing-form-invalid');

  await page.getByRole('textbox', { name: 'Company' }).fill('Oakfield Joinery');
  await page.getByRole('textbox', { name: 'Contact' }).fill('Lan Xu');
  await page.getByRole('textbox', { name: 'Phone' }).fill('+86 512 5550 7410');
  await goOffline(page);
  await pressButton(page, 'Submit filing');
  await captureScreen(page, 'filing-form-offline');
});
