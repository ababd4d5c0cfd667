import { test } from '@playwright/test';
import { DEMO_DEVICES } from '../../dev/demo/demoDevices';
import { denyPermission, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

async function getCommissioningPath({ call }) {
  const { id } = await call('GET', `/devices/lookup?serialNo=${DEMO_DEVICES.at(-1).serialNo}`);
  return `devices/${id}/commissioning`;
}

test('commissioning states', async ({ page }) => {
  await openDemo(page, 'engineer', getCommissioningPath);
  await captureDataStates(page, 'commissioning', { isList: false });
});

test('commissioning form', async ({ page }) => {
  await openDemo(page, 'engineer', getCommissioningPath);
  await pressButton(page, /^Customer/);
  await waitUntilLoaded(page);
  await captureScreen(page, 'commissioning-customers');

  await page.getByRole('searchbox').fill('yangtze');
  await pressButton(page, /^Yangtze/);
  await pressButton(page, 'Use my position');
  await captureScreen(page, 'commissioning-filled');
});

test('commissioning without location access', async ({ page }) => {
  await denyPermission(page, 'location');
  await openDemo(page, 'engineer', getCommissioningPath);
  await pressButton(page, 'Use my position');
  await page.getByLabel('Latitude').fill('120.6');
  await pressButton(page, 'Save commissioning');
  await captureScreen(page, 'commissioning-denied');
});
