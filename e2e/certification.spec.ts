import { expect, test } from '@playwright/test';
import moment from 'moment';
import { getDateFromToday } from '../dev/demo/sequences';
import { createDevice, createSession } from './support/factories';
import { getVisibleText, openApp, pressButton, scanCode, signIn } from './support/phone';

test('a device serviced 170 days ago is certified as due soon, in 10 days', async ({ page }) => {
  const device = await createDevice({ lastMaintenanceAt: getDateFromToday(-170) });
  const { user, password } = await createSession();
  await page.goto('/');
  await signIn(page, user.phone, password);
  await pressButton(page, /^Certification/);

  await scanCode(page, device.qrCode);

  await expect(getVisibleText(page, 'Due soon')).toBeVisible();
  await expect(getVisibleText(page, '10 days')).toBeVisible();
  await expect(getVisibleText(page, moment().add(10, 'days').format('D MMM YYYY'))).toBeVisible();
});

test('an unknown QR code reads "Device not registered"', async ({ page }) => {
  await openApp(page, await createSession(), 'certification');

  await scanCode(page, 'https://example.com/unregistered');

  await expect(getVisibleText(page, 'Device not registered')).toBeVisible();
});
