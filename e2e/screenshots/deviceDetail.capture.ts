import { test } from '@playwright/test';
import { getVisibleText, goOffline, waitForReferenceData } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

const isOverheated = (device) => device.activeAlerts.some(({ type }) => type === 'high_temp');

async function findDevicePath(session, isMatch) {
  const { items } = await session.call('GET', '/devices?limit=200');
  return `devices/${items.find(isMatch).id}`;
}

async function openDevice(page, isMatch, pathSuffix = '') {
  await openDemo(
    page,
    'engineer',
    async (session) => (await findDevicePath(session, isMatch)) + pathSuffix,
  );
  await waitUntilLoaded(page);
}

function scrollToText(page, text) {
  return getVisibleText(page, text).evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView();
  });
}

test('device detail', async ({ page }) => {
  await openDevice(page, isOverheated);
  await captureDataStates(page, 'device-detail', { isList: false });
});

test('device history and information', async ({ page }) => {
  await openDevice(page, isOverheated);
  await scrollToText(page, 'History');
  for (const range of ['24 h', '7 d', '30 d']) {
    await page.getByRole('radio', { name: range, exact: true }).click();
    await waitUntilLoaded(page);
    await page
      .getByRole('img', { name: /Minimum/ })
      .last()
      .tap();
    await captureScreen(page, `device-history-${range.replace(' ', '')}`);
  }

  await scrollToText(page, 'Maintenance');
  await captureScreen(page, 'device-links');
  await scrollToText(page, 'Device information');
  await captureScreen(page, 'device-information');
});

const DEVICE_STATES = {
  offline: (device) => !device.online && device.lastSeenAt !== null,
  'never-connected': (device) => device.lastSeenAt === null && device.customerId === null,
  'long-name': (device) => device.companyName?.length > 50,
  'fixed-speed': (device) => device.online && !device.isNewSeries,
};

for (const [name, isMatch] of Object.entries(DEVICE_STATES)) {
  test(`device detail, ${name}`, async ({ page }) => {
    await openDevice(page, isMatch);
    await captureScreen(page, `device-detail-${name}`);
  });
}

test('limits that are not set', async ({ page }) => {
  await openDevice(page, DEVICE_STATES['fixed-speed']);
  await scrollToText(page, 'Alert limits');
  await captureScreen(page, 'device-limits-not-set');
});

test('device detail from the offline index', async ({ page }) => {
  const session = await openDemo(page, 'engineer');
  await waitForReferenceData(page, ['deviceIndex']);
  await goOffline(page);
  await page.goto(`/${await findDevicePath(session, isOverheated)}`);
  await getVisibleText(page, 'Your phone is offline').waitFor();
  await captureScreen(page, 'device-detail-index-only');
});

test('inverter parameters', async ({ page }) => {
  await openDevice(page, (device) => device.isNewSeries && device.online, '/inverter');
  await page.getByRole('searchbox').fill('turbine');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'inverter-no-results');

  await page.getByRole('searchbox').clear();
  await captureDataStates(page, 'inverter');
});

test('inverter parameters of an older series', async ({ page }) => {
  await openDevice(page, (device) => !device.isNewSeries, '/inverter');
  await captureScreen(page, 'inverter-older-series');
});
