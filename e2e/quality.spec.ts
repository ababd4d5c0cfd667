import { expect, test } from '@playwright/test';
import { createDevice, createSession, generateSuffix } from './support/factories';
import { registerMachine } from './support/fieldSteps';
import { buildPhotoFile, supplyFiles } from './support/mediaSteps';
import {
  getVisibleText,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  scanCode,
} from './support/phone';

async function takeNextPhotos(page, photoCount) {
  const photoFile = await buildPhotoFile();
  for (let count = 1; count <= photoCount; count += 1) {
    await supplyFiles(page, /^Next: /, [photoFile]);
    await expect(page.getByRole('button', { name: /^Photo 1 of/ })).toHaveCount(count);
  }
}

test('completing a stage is blocked, and the component without a photo is listed', async ({
  page,
}) => {
  const device = await createDevice();
  await openApp(page, await createSession({ roles: ['inspector'] }), 'quality-files/scan');
  await scanCode(page, device.qrCode);
  await takeNextPhotos(page, 8);

  await pressButton(page, 'Complete stage');

  await expect(getVisibleText(page, 'Add a photo of: Electrical cabinet')).toBeVisible();
  await expect(getVisibleText(page, 'Photo needed')).toBeInViewport();
  await expect(getVisibleText(page, 'Process inspection complete')).toHaveCount(0);
});

test('a whole file made offline arrives after a restart', async ({ page }) => {
  test.slow();
  const session = await createSession({ roles: ['inspector'] });
  const serialNo = `SN-${generateSuffix()}`;
  const qrCode = `https://example.com/machines/${serialNo}?batch=50%25#label`;
  await openApp(page, session, 'quality-files');
  await page.getByRole('button', { name: 'Scan a QR label' }).waitFor();
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await registerMachine(page, { qrCode, serialNo });
  for (const [index, photoCount] of [9, 8, 8].entries()) {
    if (index > 0) await pressButton(page, 'Next stage');
    await takeNextPhotos(page, photoCount);
    await pressButton(page, 'Complete stage');
  }
  await getVisibleText(page, 'Finished inspection complete').waitFor();

  await page.reload();
  await getVisibleText(page, 'Saved on this phone').waitFor();
  await goOnline(page);

  await getVisibleText(page, 'Complete').waitFor({ timeout: 60_000 });
  const { items } = await session.call('GET', `/quality-files?status=complete&q=${serialNo}`);
  expect(items.flatMap(({ stages }) => stages.map(({ photos }) => photos.length))).toEqual([
    9, 8, 8,
  ]);
});
