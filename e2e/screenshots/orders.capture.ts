import { test } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

async function openOrder(page, query) {
  await openDemo(page, 'engineer', async ({ call }) => {
    const { items } = await call('GET', `/service-orders?${query}`);
    return `orders/${items[0].id}`;
  });
  await waitUntilLoaded(page);
}

test('order list', async ({ page }) => {
  await openDemo(page, 'engineer', 'orders');
  await captureDataStates(page, 'order-list');
});

test('order search', async ({ page }) => {
  await openDemo(page, 'sales', 'orders');
  await page.getByRole('searchbox').fill('XK-900');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'order-list-no-results');

  await page.getByRole('searchbox').fill('AC-2024-001');
  await getVisibleText(page, 'No results').waitFor({ state: 'hidden' });
  await captureScreen(page, 'order-list-search');
});

test('order in progress', async ({ page }) => {
  await openOrder(page, 'status=in_progress');
  await captureDataStates(page, 'order-detail', { isList: false });
});

test('closed order', async ({ page }) => {
  await openOrder(page, 'status=closed');
  await captureScreen(page, 'order-detail-closed');
});

test('open order', async ({ page }) => {
  await openOrder(page, 'status=open&q=yangtze');
  await captureScreen(page, 'order-detail-open');

  await pressButton(page, 'Start work');
  await captureScreen(page, 'order-sheet-start');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close order');
  await captureScreen(page, 'order-sheet-close');
});

test('order form', async ({ page }) => {
  await openDemo(page, 'engineer', 'new-order');
  await waitUntilLoaded(page);
  await captureScreen(page, 'order-form-picker');

  await pressButton(page, /^AC-2024-001/);
  await pressButton(page, 'Open order');
  await captureScreen(page, 'order-form-invalid');
});
