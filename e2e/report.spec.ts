import { expect, test } from '@playwright/test';
import moment from 'moment';
import { getDateFromToday } from '../dev/demo/sequences';
import { getPdfViewer, goToPdfPage, waitForPdfPage } from './support/documentSteps';
import { createDevice, createSession } from './support/factories';
import {
  getVisibleText,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  scanCode,
} from './support/phone';
import { drawSignature, fillReport } from './support/reportSteps';

async function fillReportForOverdueDevice(page) {
  const device = await createDevice({ lastMaintenanceAt: getDateFromToday(-200) });
  const session = await createSession();
  await openApp(page, session, `devices/${device.id}/report`);
  await fillReport(page, session);
  return device;
}

test('submitting a report opens its PDF and certifies the device from today', async ({ page }) => {
  const device = await fillReportForOverdueDevice(page);

  await pressButton(page, 'Submit report');

  await waitForPdfPage(page);
  await expect(getPdfViewer(page).getByText('33,805.80')).toBeVisible();
  await pressButton(page, 'Go back');
  await pressButton(page, /^Certification/);
  await scanCode(page, device.qrCode);
  await expect(getVisibleText(page, 'Valid')).toBeVisible();
  await expect(getVisibleText(page, moment().format('D MMM YYYY'))).toBeVisible();
});

test('a report signed offline arrives with its signature after a restart', async ({ page }) => {
  await fillReportForOverdueDevice(page);
  await goOffline(page);
  await pressButton(page, 'Add signature');
  await drawSignature(page);
  await pressButton(page, 'Use signature');
  await pressButton(page, 'Submit report');
  await expect(getVisibleText(page, 'Report saved on this phone')).toBeVisible();

  await page.reload();
  await goOnline(page);

  await goToPdfPage(page, 2);
  await expect(getPdfViewer(page).getByText('Signed for the customer by')).toBeVisible();
});
