import { test } from '@playwright/test';
import { getPdfPage, waitForPdfPage } from '../support/documentSteps';
import { getVisibleText, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

const MANUAL_FILE_PATTERN = '**/manuals/*/file';
const HOUR_MS = 3_600_000;

async function captureCatalogueStates(page, name) {
  await waitUntilLoaded(page);
  // A catalogue is refetched, and so can become stale, only after several minutes.
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await captureDataStates(page, name);
}

async function openManual(page) {
  await openDemo(page, 'engineer', 'manuals?model=PM-75');
  await pressButton(page, /Operating manual/);
}

test('toolbox', async ({ page }) => {
  await openDemo(page, 'engineer', 'toolbox');
  await getVisibleText(page, 'Works without signal').waitFor();
  await captureScreen(page, 'toolbox');
});

test('savings calculator', async ({ page }) => {
  await openDemo(page, 'sales', 'savings-calculator');
  await captureScreen(page, 'savings-empty');

  await page.getByLabel('Old power').fill('75');
  await page.getByLabel('New power').fill('90');
  await page.getByLabel('Hours per year').fill('4,000');
  await pressButton(page, 'Share result');
  await captureScreen(page, 'savings-invalid');

  await page.getByLabel('New power').fill('55');
  await page.getByLabel('Hours per year').fill('4000');
  await page.getByLabel('Price per kWh').fill('0.8');
  await captureScreen(page, 'savings-result');
});

test('device lookup', async ({ page }) => {
  await openDemo(page, 'engineer', 'device-lookup');
  await page.getByLabel('Serial number or company').fill('AC-2024-001');
  await captureScreen(page, 'device-lookup');
  await pressButton(page, /^AC-2024-001/);
  await captureDataStates(page, 'device-information', { isList: false });
});

for (const catalogue of ['fault-codes', 'common-faults', 'manuals']) {
  test(`${catalogue} list`, async ({ page }) => {
    await openDemo(page, 'engineer', catalogue);
    await captureCatalogueStates(page, catalogue);
  });
}

test('fault code detail', async ({ page }) => {
  await openDemo(page, 'engineer', 'fault-codes/E12');
  await waitUntilLoaded(page);
  await captureScreen(page, 'fault-code-detail');
});

test('unknown fault code', async ({ page }) => {
  await openDemo(page, 'engineer', 'fault-codes/E99');
  await waitUntilLoaded(page);
  await captureScreen(page, 'fault-code-unknown');

  await pressButton(page, 'Search all codes');
  await page.getByLabel('Code or fault name').fill('E99');
  await captureScreen(page, 'fault-codes-no-results');
});

test('common fault detail', async ({ page }) => {
  await openDemo(page, 'engineer', 'common-faults');
  await pressButton(page, /^Discharge temperature too high/);
  await captureScreen(page, 'common-fault-detail');
});

test('missing manuals', async ({ page }) => {
  await openDemo(page, 'engineer', `manuals/${crypto.randomUUID()}`);
  await waitUntilLoaded(page);
  await captureScreen(page, 'manual-not-found');

  await page.goto('/manuals?model=FS-160');
  await waitUntilLoaded(page);
  await captureScreen(page, 'manuals-none-for-model');
});

test('PDF viewer', async ({ page }) => {
  await openManual(page);
  await waitForPdfPage(page);
  await captureScreen(page, 'pdf-page');

  await pressButton(page, /^Page 1 of/);
  await captureScreen(page, 'pdf-go-to-page');

  await pressButton(page, 'Close');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'manuals-downloaded');
});

test('PDF download', async ({ page }) => {
  const pendingRoute = new Promise((resolve) => void page.route(MANUAL_FILE_PATTERN, resolve));
  await openManual(page);
  await captureScreen(page, 'pdf-downloading');

  await (await pendingRoute).abort();
  await captureScreen(page, 'pdf-download-failed');
});

for (const reason of ['damaged_file', 'password_required', 'viewer_crashed']) {
  test(`PDF failure ${reason}`, async ({ page }) => {
    await openManual(page);
    await waitForPdfPage(page);
    await getPdfPage(page, 1).evaluate(
      (_element, json) => void setTimeout(() => window.ReactNativeWebView.postMessage(json), 100),
      JSON.stringify({ type: 'failed', reason }),
    );
    await captureScreen(page, `pdf-${reason.replace('_', '-')}`);
  });
}
