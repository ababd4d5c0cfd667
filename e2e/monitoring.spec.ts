import { expect, test } from '@playwright/test';
import { createApiCaller } from '../dev/environment/apiSession';
import { formatShortDateTime } from '../src/utils/dates';
import { callAsAdmin, createDevice, createSession } from './support/factories';
import { getVisibleText, openApp, pressButton } from './support/phone';
import { TEST_SERVER_URL } from './support/testEnvironment';

function buildSample(ageSeconds, readings) {
  return { ts: new Date(Date.now() - ageSeconds * 1000).toISOString(), ...readings };
}

async function ingestSamples({ serialNo }, samples) {
  const gateway = await callAsAdmin('POST', '/admin/gateways', {
    name: serialNo,
    serialNos: [serialNo],
  });
  await createApiCaller(TEST_SERVER_URL, gateway.token)('POST', '/ingest/telemetry', {
    samples: samples.map((sample) => ({ serialNo, ...sample })),
  });
}

async function createOverheatedDevice(engineer) {
  const device = await createDevice({ responsibleEngineerId: engineer.id });
  await ingestSamples(
    device,
    [20, 10, 0].map((age) => buildSample(age, { tempC: 112 })),
  );
  return device;
}

async function openDevice(page, samples) {
  const device = await createDevice();
  await ingestSamples(device, samples);
  await openApp(page, await createSession(), `devices/${device.id}`);
  return device;
}

/** Drags a finger from the centre of the live curve by the given distance. */
async function dragOnCurve(page, xDistance, yDistance) {
  const stepCount = 10;
  const box = await page
    .getByRole('img', { name: /^Pressure from/ })
    .first()
    .boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (xDistance * step) / stepCount;
    const y = box.y + box.height / 2 + (yDistance * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openCurve(page) {
  await openDevice(page, [
    buildSample(500, { pressureBar: 6.2 }),
    buildSample(0, { pressureBar: 7.4 }),
  ]);
  await expect(page.getByRole('img', { name: /^Pressure from/ })).toHaveCount(2);
}

test("an acknowledged high_temp alert shows the user's name and note", async ({ page }) => {
  const session = await createSession({ name: 'Ada Engineer' });
  const device = await createOverheatedDevice(session.user);
  await openApp(page, session, `alerts?deviceId=${device.id}`);
  await pressButton(page, /High temperature.*SN-/);
  await page.getByRole('img', { name: /Limit 105 °C/ }).waitFor();

  await pressButton(page, 'Acknowledge');
  await page.getByLabel('Note', { exact: true }).fill('Cleaned the cooler');
  await pressButton(page, 'Acknowledge');

  await expect(getVisibleText(page, 'Acknowledged')).toBeVisible();
  await expect(getVisibleText(page, 'Acknowledged by Ada Engineer')).toBeVisible();
  await expect
    .poll(() => session.call('GET', `/alerts?deviceId=${device.id}`))
    .toMatchObject({ items: [{ status: 'acknowledged', ackNote: 'Cleaned the cooler' }] });
});

test('a device silent for 3 minutes shows offline with its last-seen time', async ({ page }) => {
  const sample = buildSample(180, { pressureBar: 7.4 });

  await openDevice(page, [sample]);

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(page.getByText(`Last seen ${formatShortDateTime(sample.ts)}`)).toBeVisible();
});

test('a new sample appears on the open Device detail', async ({ page }) => {
  const device = await openDevice(page, [buildSample(5, { pressureBar: 7.4 })]);
  await page.getByRole('radio', { name: 'Pressure, 7.4 bar' }).waitFor();

  await ingestSamples(device, [buildSample(0, { pressureBar: 8.1 })]);

  await expect(page.getByRole('radio', { name: 'Pressure, 8.1 bar' })).toBeVisible({
    timeout: 10_000,
  });
});

test('a horizontal drag on the curve reads a value', async ({ page }) => {
  await openCurve(page);

  await dragOnCurve(page, -100, 0);

  await expect(getVisibleText(page, /^\d\d:\d\d:\d\d · 6\.2 bar$/)).toBeVisible();
});

test('a vertical drag on the curve scrolls the screen', async ({ page }) => {
  await openCurve(page);

  await dragOnCurve(page, 0, -400);

  await expect(page.getByRole('radio', { name: /^Pressure/ })).not.toBeInViewport();
});

test("an alert's notification opens the alert", async ({ page }) => {
  const session = await createSession();
  const device = await createOverheatedDevice(session.user);
  await openApp(page, session, 'notifications');

  await pressButton(page, new RegExp(device.serialNo));

  await expect(getVisibleText(page, '112 °C')).toBeVisible();
});
