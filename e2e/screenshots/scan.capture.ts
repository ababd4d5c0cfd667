import { test } from '@playwright/test';
import { getDemoQrCode } from '../../dev/demo/demoDevices';
import { goOffline, pressButton, scanCode } from '../support/phone';
import { captureScreen, openDemo } from './capture';

async function captureScan(page, serialNo, name) {
  await scanCode(page, getDemoQrCode(serialNo));
  await page.getByRole('button', { name: 'Scan again' }).waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Scan again');
}

test('scan as an engineer', async ({ page }) => {
  await openDemo(page, 'engineer', 'scan');
  await captureScan(page, 'AC-2024-001', 'scan-engineer');
  await captureScan(page, 'AC-2027-116', 'scan-uncommissioned');
  await goOffline(page);
  await captureScan(page, 'AC-2024-024', 'scan-offline');
  await captureScan(page, 'AC-2019-999', 'scan-offline-not-registered');
});

test('scan as sales', async ({ page }) => {
  await openDemo(page, 'sales', 'scan');
  await captureScan(page, 'AC-2024-002', 'scan-sales');
  await captureScan(page, 'AC-2024-005', 'scan-out-of-scope');
  await goOffline(page);
  await captureScan(page, 'AC-2024-005', 'scan-unverifiable');
});

test('scan as an inspector', async ({ page }) => {
  await openDemo(page, 'inspector', 'scan');
  await captureScan(page, 'AC-2019-999', 'scan-register');
});
