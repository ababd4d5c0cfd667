import { test } from '@playwright/test';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

test('home of an engineer', async ({ page }) => {
  await openDemo(page, 'engineer');
  await captureDataStates(page, 'home-engineer', { isList: false });
});

for (const loginName of ['sales', 'inspector']) {
  test(`home of ${loginName}`, async ({ page }) => {
    await openDemo(page, loginName);
    await waitUntilLoaded(page);
    await captureScreen(page, `home-${loginName}`);
  });
}
