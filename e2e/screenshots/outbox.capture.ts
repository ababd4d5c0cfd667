import { test } from '@playwright/test';
import { getVisibleText, goOffline, pressButton } from '../support/phone';
import { captureScreen, openDemo, waitUntilLoaded } from './capture';

async function acknowledgeAlert(page, index) {
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).nth(index).click();
  await page.getByLabel('Note', { exact: true }).fill('On site tomorrow');
  await pressButton(page, 'Acknowledge');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('empty outbox', async ({ page }) => {
  await openDemo(page, 'engineer', 'outbox');
  await captureScreen(page, 'outbox-empty');
});

test('outbox with a failed and a waiting entry', async ({ page }) => {
  await openDemo(page, 'engineer');
  await getVisibleText(page, /^\d+ open$/)
    .first()
    .click();
  await waitUntilLoaded(page);
  await page.route('**/acknowledge', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await acknowledgeAlert(page, 0);
  await getVisibleText(page, 'Failed').waitFor();
  await goOffline(page);
  await acknowledgeAlert(page, 1);

  await page.goto('/');
  await getVisibleText(page, "1 item couldn't be sent.").waitFor();
  await captureScreen(page, 'home-unsent');

  await pressButton(page, "1 item couldn't be sent.");
  await captureScreen(page, 'outbox-entries');

  await pressButton(page, 'Discard');
  await captureScreen(page, 'outbox-discard');
});
