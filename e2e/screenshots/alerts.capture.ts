import { test } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

async function openAlert(page, query) {
  await openDemo(page, 'engineer', async (session) => {
    const { items } = await session.call('GET', `/alerts?${query}`);
    return `alerts/${items.at(-1).id}`;
  });
  await waitUntilLoaded(page);
}

test('alert list', async ({ page }) => {
  await openDemo(page, 'engineer', 'alerts');
  await captureDataStates(page, 'alert-list');
});

test('cleared alerts', async ({ page }) => {
  await openDemo(page, 'engineer', 'alerts');
  await page.getByRole('radio', { name: 'Cleared' }).click();
  await waitUntilLoaded(page);
  await captureScreen(page, 'alert-list-cleared');
});

test('acknowledge sheet', async ({ page }) => {
  await openDemo(page, 'engineer', 'alerts');
  await page.getByRole('button', { name: 'Acknowledge' }).first().click();
  await captureScreen(page, 'alert-acknowledge');
});

test('alert detail', async ({ page }) => {
  await openAlert(page, 'type=high_temp&status=open');
  await captureDataStates(page, 'alert-detail', { isList: false });
});

const ALERT_QUERIES = {
  fault: 'type=fault&status=open',
  cleared: 'type=high_temp&status=cleared',
  reminder: 'type=maintenance&status=acknowledged',
};

for (const [name, query] of Object.entries(ALERT_QUERIES)) {
  test(`alert detail, ${name}`, async ({ page }) => {
    await openAlert(page, query);
    await captureScreen(page, `alert-detail-${name}`);
  });
}

const ACKNOWLEDGEMENT_RESPONDERS = {
  Pending: (route) => route.abort(),
  Failed: (route) => route.fulfill({ status: 422, json: { code: 'invalid_input' } }),
};

for (const [status, handleRoute] of Object.entries(ACKNOWLEDGEMENT_RESPONDERS)) {
  test(`acknowledgement, ${status}`, async ({ page }) => {
    await page.route('**/alerts/*/acknowledge', handleRoute);
    await openAlert(page, ALERT_QUERIES.fault);
    await pressButton(page, 'Acknowledge');
    await page.getByLabel('Note', { exact: true }).fill('Electrician is on the way.');
    await pressButton(page, 'Acknowledge');
    await getVisibleText(page, status).waitFor();
    await captureScreen(page, `alert-detail-note-${status.toLowerCase()}`);

    await page.goto('/alerts');
    await page
      .getByRole('radio', { name: status === 'Pending' ? /^Acknowledged/ : /^Open/ })
      .click();
    await page.getByRole('radio', { name: 'Fault' }).click();
    await waitUntilLoaded(page);
    await captureScreen(page, `alert-list-note-${status.toLowerCase()}`);
  });
}
