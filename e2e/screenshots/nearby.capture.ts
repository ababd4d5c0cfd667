import { test } from '@playwright/test';
import { setPosition } from '../support/fieldSteps';
import { denyPermission, getVisibleText, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

test('nearby states', async ({ page }) => {
  await openDemo(page, 'engineer', 'nearby');
  await captureDataStates(page, 'nearby');
});

test('nearby panels', async ({ page }) => {
  await openDemo(page, 'engineer', 'nearby');
  await page.getByRole('radio', { name: '1 km' }).click();
  await getVisibleText(page, 'Within 1 km').waitFor();
  await pressButton(page, /^Pin: 3 compressors/);
  await captureScreen(page, 'nearby-site');
  await pressButton(page, 'Close');

  await pressButton(page, 'List');
  await captureScreen(page, 'nearby-list');
  await pressButton(page, 'Map');

  await getVisibleText(page, 'AC-2024-001').click();
  await captureScreen(page, 'nearby-device');

  await page.getByRole('radio', { name: '50 km' }).click();
  await getVisibleText(page, 'Show more').waitFor();
  await captureScreen(page, 'nearby-more');
});

test('nearby without location access', async ({ page }) => {
  await denyPermission(page, 'location');
  await openDemo(page, 'engineer', 'nearby');
  await captureScreen(page, 'nearby-denied');

  const searches = [
    ['search', 'delta', /results$/],
    ['no-position', 'AC-2027', /without a position$/],
    ['no-results', 'zzz', 'No results'],
  ];
  for (const [name, searchText, expectedText] of searches) {
    await page.getByRole('searchbox').fill(searchText);
    await getVisibleText(page, expectedText).waitFor();
    await captureScreen(page, `nearby-${name}`);
  }
});

test('nearby without a fix', async ({ page }) => {
  await setPosition(page, null);
  await openDemo(page, 'engineer', 'nearby');
  await captureScreen(page, 'nearby-unavailable');
});

test('nearby without a map', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('map', 'unavailable'));
  await openDemo(page, 'engineer', 'nearby');
  await waitUntilLoaded(page);
  await captureScreen(page, 'nearby-no-map');
});
