import { test } from '@playwright/test';
import { getDemoQrCode } from '../../dev/demo/demoDevices';
import { waitForPdfPage } from '../support/documentSteps';
import { getVisibleText, goOffline, goOnline, pressButton, scanCode } from '../support/phone';
import { drawSignature, fillReport } from '../support/reportSteps';
import { captureDataStates, captureScreen, openDemo, restartWithResponses } from './capture';

const SERIAL_NO = 'AC-2024-001';
const SUBMIT_URL = '**/reports/*/submit';

function openForm(page) {
  return openDemo(page, 'engineer', async ({ call }) => {
    const device = await call('GET', `/devices/lookup?serialNo=${SERIAL_NO}`);
    return `devices/${device.id}/report`;
  });
}

async function enterText(page, label, text) {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.fill(text);
  await input.blur();
}

async function captureAfterText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test('report list', async ({ page }) => {
  await openDemo(page, 'engineer', 'reports');
  await captureDataStates(page, 'report-list');
});

test('report PDF', async ({ page }) => {
  await openDemo(page, 'sales', 'reports');
  await page.getByRole('button', { name: /^AC-/ }).first().click();
  await waitForPdfPage(page);
  await captureScreen(page, 'report-pdf');
});

test('report steps', async ({ page }) => {
  await openForm(page);
  await captureAfterText(page, 'Last visit', 'report-step-station');
  await pressButton(page, 'Next: Value');
  await page.getByRole('checkbox').first().check();
  await captureScreen(page, 'report-step-value');
  await pressButton(page, 'Next: Operation');
  await enterText(page, 'Discharge temperature', '104');
  await enterText(page, 'Supply voltage', '-380');
  await captureScreen(page, 'report-step-operation');
  await page.getByRole('radio', { name: 'Attention required' }).check();
  await captureScreen(page, 'report-step-operation-choices');
  await pressButton(page, 'Next: Consumables');
  await page.getByRole('radio', { name: 'Replaced' }).first().check();
  await captureScreen(page, 'report-step-consumables');
  await pressButton(page, 'Next: Review');
  await captureScreen(page, 'report-review-errors');
  await pressButton(page, /^Cost of this service/);
  await captureScreen(page, 'report-step-linked-error');

  await pressButton(page, 'Go back');
  await captureScreen(page, 'report-home');
  await pressButton(page, /^Reports/);
  await captureAfterText(page, 'Normal', 'report-list-draft');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'report-list-delete');
});

test('report form failures', async ({ page }) => {
  await openForm(page);
  await getVisibleText(page, 'Last visit').first().waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await enterText(page, 'Site contact', 'Anna Berg');
  await captureAfterText(page, 'Draft not saved', 'report-form-unsaved');
  await restartWithResponses(page, (route) => route.abort());
  await captureAfterText(page, /^Couldn't load/, 'report-form-failed');
});

// The submission never reaches the server, so the demo fleet stays as it is.
test('report signature and queue', async ({ page }) => {
  await fillReport(page, await openForm(page), { dischargeTemperatureC: 104 });
  await captureScreen(page, 'report-review');
  await pressButton(page, 'Add signature');
  await drawSignature(page);
  await captureScreen(page, 'report-signature');
  await pressButton(page, 'Use signature');
  await captureScreen(page, 'report-review-signed');

  await page.route(SUBMIT_URL, () => {});
  await pressButton(page, 'Submit report');
  await captureAfterText(page, 'Sending', 'report-queue-sending');
  await goOffline(page);
  await page.reload();
  await captureAfterText(page, 'Pending', 'report-queue-pending');
  await page.route(SUBMIT_URL, (route) =>
    route.fulfill({ status: 422, json: { code: 'submitted_in_future' } }),
  );
  await goOnline(page);
  await captureAfterText(page, 'Failed', 'report-queue-rejected');
  await page.goto('/reports');
  await captureAfterText(page, 'Normal', 'report-list-rejected');
});

test('device with an unsent report', async ({ page }) => {
  await fillReport(page, await openForm(page));
  await goOffline(page);
  await pressButton(page, 'Submit report');
  await pressButton(page, 'Done');

  await pressButton(page, /^Certification/);
  await scanCode(page, getDemoQrCode(SERIAL_NO));
  await captureAfterText(page, 'Report waiting to send', 'certification-unsent-report');
  await pressButton(page, 'Go back');

  await pressButton(page, 'Scan');
  await scanCode(page, getDemoQrCode(SERIAL_NO));
  await captureAfterText(page, 'Report waiting to send', 'scan-unsent-report');

  await pressButton(page, 'Monitor');
  await captureAfterText(page, 'Your phone is offline', 'device-detail-unsent-report');
});
