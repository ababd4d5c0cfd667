import { test } from '@playwright/test';
import { getDemoQrCode } from '../../dev/demo/demoDevices';
import { denyPermission, pressButton, scanCode } from '../support/phone';
import { captureScreen, openDemo } from './capture';

const SERIAL_NOS_BY_STATE = {
  valid: 'AC-2024-001',
  'due-soon': 'AC-2024-002',
  overdue: 'AC-2024-007',
  unknown: 'AC-2024-010',
  'not-registered': 'AC-2019-999',
};

test('certification', async ({ page }) => {
  await openDemo(page, 'engineer', 'certification');
  await captureScreen(page, 'certification-scanning');

  for (const [state, serialNo] of Object.entries(SERIAL_NOS_BY_STATE)) {
    await scanCode(page, getDemoQrCode(serialNo));
    await page.getByRole('button', { name: 'Scan again' }).waitFor();
    await captureScreen(page, `certification-${state}`);
    await pressButton(page, 'Scan again');
  }
});

test('certification without camera access', async ({ page }) => {
  await denyPermission(page, 'camera');
  await openDemo(page, 'engineer', 'certification');
  await captureScreen(page, 'certification-denied');

  await pressButton(page, 'Type the serial number');
  await captureScreen(page, 'certification-typing');
});
