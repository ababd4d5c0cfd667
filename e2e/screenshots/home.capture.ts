import { test } from '@playwright/test';
import { getVisibleText, isApiUrl } from '../support/phone';
import { captureDataStates, captureScreen, openDemo } from './capture';

test('home of an engineer', async ({ page }) => {
  await openDemo(page, 'engineer');
  await captureDataStates(page, 'home-engineer', { isList: false });
});

for (const loginName of ['sales', 'inspector']) {
  test(`home of ${loginName}`, async ({ page }) => {
    await openDemo(page, loginName);
    await getVisibleText(page, /^\d+ offline$/).waitFor();
    await captureScreen(page, `home-${loginName}`);

    await getVisibleText(page, 'Fault codes, manuals').scrollIntoViewIfNeeded();
    await captureScreen(page, `home-${loginName}-tiles`);
  });
}

function overrideResponse(page, path, overrides) {
  return page.route(
    (url) => isApiUrl(url) && url.pathname.endsWith(path),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
    },
  );
}

test('home with a large fleet and a long name', async ({ page }) => {
  await overrideResponse(page, '/me', { name: 'Maximiliane Wolfeschlegel-Hausenberger' });
  await overrideResponse(page, '/home', {
    deviceCounts: { total: 128_400, online: 118_888, offline: 9512, serviceDue: 8888 },
    alertCounts: { open: 104_321 },
  });
  await openDemo(page, 'engineer');
  await getVisibleText(page, '104,321 open').waitFor();
  await captureScreen(page, 'home-large-fleet');
});

test('home without a role', async ({ page }) => {
  await overrideResponse(page, '/me', { roles: [], permissions: [] });
  await openDemo(page, 'engineer');
  await getVisibleText(page, 'You have no role yet').waitFor();
  await captureScreen(page, 'home-no-role');
});
