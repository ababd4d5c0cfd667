import { test } from '@playwright/test';
import { DEMO_DEVICES, getDemoQrCode } from '../../dev/demo/demoDevices';
import { getQualityFilePath, registerMachine } from '../support/fieldSteps';
import { takePhoto } from '../support/mediaSteps';
import { getVisibleText, goOffline, isApiUrl, pressButton, scanCode } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

const NEW_MACHINE = { serialNo: 'AC-2027-900', qrCode: getDemoQrCode('AC-2027-900') };

function getDemoFilePath(deviceIndex) {
  return getQualityFilePath(getDemoQrCode(DEMO_DEVICES.at(deviceIndex).serialNo));
}

test('quality list', async ({ page }) => {
  await openDemo(page, 'inspector', 'quality-files');
  await captureDataStates(page, 'quality-list');
});

test('quality file of an engineer', async ({ page }) => {
  await openDemo(page, 'engineer', getDemoFilePath(-1));
  await waitUntilLoaded(page);
  await captureScreen(page, 'quality-file-none');

  await page.goto(`/${getDemoFilePath(-4)}`);
  await captureDataStates(page, 'quality-file', { isList: false });
});

test('quality open stage', async ({ page }) => {
  await openDemo(page, 'inspector', getDemoFilePath(-5));
  await waitUntilLoaded(page);
  await captureScreen(page, 'quality-stage-open');

  await pressButton(page, 'Complete stage');
  await captureScreen(page, 'quality-stage-blocked');

  await pressButton(page, 'Add a note');
  await page.getByLabel('Note', { exact: true }).fill('Retightened the oil return fitting.');
  await captureScreen(page, 'quality-stage-note');
  await pressButton(page, 'Close');
  await captureScreen(page, 'quality-stage-draft');
});

test('quality complete stage', async ({ page }) => {
  await openDemo(page, 'inspector', `${getDemoFilePath(-4)}?stage=process`);
  await waitUntilLoaded(page);
  await captureScreen(page, 'quality-stage-complete');

  await pressButton(page, 'Reopen');
  await captureScreen(page, 'quality-stage-reopen');
});

test('quality complete file', async ({ page }) => {
  await openDemo(page, 'inspector', 'quality-files');
  await page.getByRole('radio', { name: 'Complete' }).click();
  await waitUntilLoaded(page);
  await captureScreen(page, 'quality-list-complete');

  await pressButton(page, /^AC-/);
  await captureScreen(page, 'quality-file-complete');
});

test('quality registration', async ({ page }) => {
  await openDemo(page, 'inspector', 'quality-files/scan');
  await scanCode(page, NEW_MACHINE.qrCode);
  await getVisibleText(page, 'Device not registered').waitFor();
  await captureScreen(page, 'quality-registration-offer');

  await pressButton(page, 'Register machine');
  await page.getByRole('radio', { name: 'FS-55' }).click();
  await captureScreen(page, 'quality-registration-form');

  await page.goto('/quality-files/register');
  await pressButton(page, 'Register and start file');
  await captureScreen(page, 'quality-registration-errors');
});

test('quality work that is not sent', async ({ page }) => {
  await openDemo(page, 'inspector', 'quality-files');
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await registerMachine(page, NEW_MACHINE);
  await takePhoto(page, 'Air end');
  await captureScreen(page, 'quality-unsent-file');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'quality-unsent-list');

  await page.route(isApiUrl, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 409, json: { code: 'serial_no_in_use' } })
      : route.continue(),
  );
  await page.goto(`/${getQualityFilePath(NEW_MACHINE.qrCode)}`);
  await getVisibleText(page, 'Discard').waitFor();
  await captureScreen(page, 'quality-unsent-refused');
});
