import { expect, test } from '@playwright/test';
import { callAsAdmin, createSession } from './support/factories';
import { getVisibleText, openApp, pressButton } from './support/phone';

test('75 kW to 55 kW for 4000 h at 0.8 saves 64,000', async ({ page }) => {
  await openApp(page, await createSession());
  await pressButton(page, /^Toolbox/);
  await pressButton(page, /^Savings calculator/);

  await page.getByLabel('Old power').fill('75');
  await page.getByLabel('New power').fill('55');
  await page.getByLabel('Hours per year').fill('4000');
  await page.getByLabel('Price per kWh').fill('0.8');

  await expect(getVisibleText(page, '64,000')).toBeVisible();
});

test('an imported fault code is found in another spelling', async ({ page }) => {
  const formData = new FormData();
  const csv = 'code,title,cause,remedy\nT41,Oil too cold,Unheated room,Heat the room';
  formData.append('file', new Blob([csv]), 'codes.csv');
  await callAsAdmin('POST', '/admin/imports/fault-codes', formData);
  await openApp(page, await createSession(), 'fault-codes/t-41');

  await expect(getVisibleText(page, 'Heat the room')).toBeVisible();
});
