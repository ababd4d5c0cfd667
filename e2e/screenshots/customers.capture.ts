import { test } from '@playwright/test';
import { getVisibleText, goOffline, isApiUrl, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

async function openCustomer(page, searchText) {
  await openDemo(page, 'sales', async ({ call }) => {
    const { items } = await call('GET', `/customers?q=${searchText}`);
    return `customers/${items[0].id}`;
  });
  await waitUntilLoaded(page);
}

async function fillFollowUp(page) {
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Agreed on a site survey for the second line.');
  await page.getByRole('radio', { name: 'In a week' }).click();
}

test('customer list', async ({ page }) => {
  await openDemo(page, 'sales', 'customers');
  await captureDataStates(page, 'customer-list');
});

test('customer filters', async ({ page }) => {
  await openDemo(page, 'sales', 'customers');
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await waitUntilLoaded(page);
  await captureScreen(page, 'customer-list-favourites');

  await page.getByRole('searchbox').fill('Zeppelin');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'customer-list-no-results');

  await goOffline(page);
  await page.getByRole('searchbox').fill('acme');
  await getVisibleText(page, /^Stale/).waitFor();
  await captureScreen(page, 'customer-list-offline-search');
});

test('customer detail', async ({ page }) => {
  await openCustomer(page, 'acme');
  await captureDataStates(page, 'customer-detail');
});

test('customer devices', async ({ page }) => {
  await openCustomer(page, 'harbor');
  await getVisibleText(page, /^AC-/).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'customer-detail-devices');
});

test('customer that was never opened, offline', async ({ page }) => {
  await openDemo(page, 'sales');
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await pressButton(page, /^Harbor Foods/);
  await getVisibleText(page, /^Stale/).waitFor();
  await captureScreen(page, 'customer-detail-index-only');
});

test('follow-up form', async ({ page }) => {
  await openCustomer(page, 'acme');
  await pressButton(page, 'Add follow-up');
  await pressButton(page, 'Save follow-up');
  await captureScreen(page, 'follow-up-invalid');

  await fillFollowUp(page);
  await captureScreen(page, 'follow-up-filled');

  await goOffline(page);
  await pressButton(page, 'Save follow-up');
  await getVisibleText(page, 'Pending').waitFor();
  await captureScreen(page, 'follow-up-pending');
});

test('rejected follow-up', async ({ page }) => {
  await openCustomer(page, 'acme');
  await page.route(isApiUrl, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 422, json: { errors: [{ path: 'date' }] } })
      : route.fallback(),
  );
  await pressButton(page, 'Add follow-up');
  await fillFollowUp(page);
  await pressButton(page, 'Save follow-up');
  await getVisibleText(page, 'Discard').scrollIntoViewIfNeeded();
  await captureScreen(page, 'follow-up-rejected');
});
