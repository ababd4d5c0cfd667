import { expect, test } from '@playwright/test';
import { waitForPdfPage } from './support/documentSteps';
import { createDevice, createSession } from './support/factories';
import { takePhoto } from './support/mediaSteps';
import {
  getVisibleText,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  scanCode,
  waitForReferenceData,
} from './support/phone';
import { fillReport } from './support/reportSteps';

async function restartAndScan(page, device) {
  await page.goto('/');
  await pressButton(page, 'Scan');
  await scanCode(page, device.qrCode);
}

test('a report and a defect made offline for a never-opened device each arrive once', async ({
  page,
}) => {
  const [device, session] = [await createDevice(), await createSession()];
  await openApp(page, session);
  await waitForReferenceData(page, ['deviceIndex', 'reportTemplate']);
  await goOffline(page);

  await restartAndScan(page, device);
  await pressButton(page, 'Start report');
  await fillReport(page, session);
  await pressButton(page, 'Submit report');
  await expect(getVisibleText(page, 'Report saved on this phone')).toBeVisible();

  await restartAndScan(page, device);
  await pressButton(page, 'Log defect');
  await page.getByLabel('Description', { exact: true }).fill('Oil leak at shaft seal');
  await takePhoto(page, device.serialNo);
  await pressButton(page, 'Save defect');
  await expect(page.getByRole('button', { name: 'Save defect' })).toBeHidden();

  await page.goto('/');
  await expect(getVisibleText(page, /2 items are waiting to send/)).toBeVisible();
  await goOnline(page);
  await expect(getVisibleText(page, /waiting to send/)).toBeHidden();

  expect((await session.call('GET', `/reports?deviceId=${device.id}`)).items).toHaveLength(1);
  expect((await session.call('GET', `/defects?deviceId=${device.id}`)).items).toMatchObject([
    { media: [{ kind: 'photo' }] },
  ]);
  await pressButton(page, /^Reports/);
  await getVisibleText(page, device.serialNo).click();
  await waitForPdfPage(page);
});
