import { expect, test } from '@playwright/test';
import { createApiCaller } from '../dev/environment/apiSession';
import {
  callAsAdmin,
  createCustomer,
  createDevice,
  createSession,
  generateSuffix,
} from './support/factories';
import { registerMachine, setPosition } from './support/fieldSteps';
import { denyPermission, getVisibleText, openApp, pressButton } from './support/phone';
import { TEST_SERVER_URL } from './support/testEnvironment';

async function reportPressure(serialNo, pressureBar) {
  const { token } = await callAsAdmin('POST', '/admin/gateways', {
    name: serialNo,
    serialNos: [serialNo],
  });
  const samples = [{ serialNo, ts: new Date().toISOString(), pressureBar }];
  await createApiCaller(TEST_SERVER_URL, token)('POST', '/ingest/telemetry', { samples });
}

test('with location denied, a banner shows and a search by company pins results', async ({
  page,
}) => {
  const customer = await createCustomer();
  const device = await createDevice({ customerId: customer.id, lat: 48.2, lng: 16.37 });
  await denyPermission(page, 'location');
  await openApp(page, await createSession());
  await pressButton(page, /^Nearby/);

  await page.getByRole('searchbox').fill(customer.companyName);

  await expect(getVisibleText(page, 'Location access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: `Pin: ${device.serialNo}` })).toBeInViewport();
});

test('a machine is registered, commissioned, reports telemetry and is found on Nearby', async ({
  context,
  page,
}) => {
  const serialNo = `SN-${generateSuffix()}`;
  const { companyName } = await createCustomer();

  const inspectorPage = await context.newPage();
  await openApp(inspectorPage, await createSession({ roles: ['inspector'] }), 'quality-files');
  const registration = inspectorPage.waitForResponse((response) => response.status() === 201);
  await registerMachine(inspectorPage, { qrCode: `QR-${serialNo}`, serialNo });
  await registration;
  await inspectorPage.close();

  await setPosition(page, { lat: -33.45, lng: -70.66 });
  await openApp(page, await createSession(), 'devices');
  await page.getByRole('searchbox').fill(serialNo);
  await getVisibleText(page, serialNo).click();
  await pressButton(page, /Commission/);
  await pressButton(page, /^Customer/);
  await page.getByLabel('Search by name').fill(companyName);
  await pressButton(page, companyName);
  await pressButton(page, 'Use my position');
  await expect(page.getByLabel('Latitude')).toHaveValue('-33.45');
  await pressButton(page, 'Save commissioning');
  await getVisibleText(page, `${serialNo} is commissioned`).waitFor();

  await reportPressure(serialNo, 7.3);
  await page.goto('/nearby');
  await pressButton(page, `Pin: ${serialNo}, online`);
  await expect(getVisibleText(page, `${companyName} · FS-55`)).toBeVisible();
  await pressButton(page, 'Monitor');

  await expect(page.getByRole('heading', { name: serialNo })).toBeVisible();
  await expect(getVisibleText(page, /^7\.3/).first()).toBeVisible();
});
