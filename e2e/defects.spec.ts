import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { uploadDemoPhoto } from '../dev/demo/demoPhotos';
import { createDevice, createSession } from './support/factories';
import { doubleTap, dragFingers, recordVideo, supplyFiles, takePhoto } from './support/mediaSteps';
import { getVisibleText, goOffline, goOnline, openApp, pressButton } from './support/phone';

async function openDefectForm(page) {
  const [device, session] = [await createDevice(), await createSession()];
  await openApp(page, session, `defects?deviceId=${device.id}`);
  await getVisibleText(page, 'No defects yet').waitFor();
  await pressButton(page, 'Log defect');
  await page.getByLabel('Description', { exact: true }).fill('Oil leak at shaft seal');
  return { device, session };
}

async function saveAndOpenDefect(page) {
  await pressButton(page, 'Save defect');
  await getVisibleText(page, 'Uploaded').click();
}

/** Opens the gallery of a defect with two photos, and returns the first photo's locator. */
async function openGallery(page) {
  const [device, session] = [await createDevice(), await createSession()];
  const defect = await session.call('POST', '/defects', {
    id: crypto.randomUUID(),
    deviceId: device.id,
    description: 'Cooler fins clogged',
    media: [
      { path: await uploadDemoPhoto(session, { part: 'cooler' }) },
      { path: await uploadDemoPhoto(session, { part: 'filter' }) },
    ],
  });
  await openApp(page, session, `defects/${defect.id}`);
  await pressButton(page, 'Photo 1');
  const photo = page.getByRole('img', { name: 'Photo 1' });
  await photo.waitFor();
  return photo;
}

async function getScale(page, photo) {
  return (await photo.boundingBox()).width / page.viewportSize().width;
}

test('a defect with 2 photos is pending offline and uploaded after reconnecting', async ({
  page,
}) => {
  const { device, session } = await openDefectForm(page);
  await goOffline(page);
  await takePhoto(page, device.serialNo, { part: 'airEnd' });
  await takePhoto(page, device.serialNo, { part: 'pipes' });
  await pressButton(page, 'Save defect');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await goOnline(page);

  await expect(getVisibleText(page, 'Uploaded')).toBeVisible();
  expect((await session.call('GET', `/defects?deviceId=${device.id}`)).items).toMatchObject([
    { status: 'uploaded', media: [{ kind: 'photo' }, { kind: 'photo' }] },
  ]);
});

test('a photo with EXIF orientation 6 is shown upright at 1600 px', async ({ page }) => {
  const { device } = await openDefectForm(page);
  const buffer = await sharp({
    create: { width: 2576, height: 1932, channels: 3, background: 'gray' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await pressButton(page, `Add photo of ${device.serialNo}`);
  await supplyFiles(page, 'Choose from library', [
    { name: 'image.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await saveAndOpenDefect(page);

  const photo = page.getByRole('button', { name: 'Photo 1' }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect(photo).toHaveJSProperty('naturalHeight', 1600);
});

test('a recorded video plays from the server', async ({ page }) => {
  const { device } = await openDefectForm(page);
  await recordVideo(page, device.serialNo);
  await saveAndOpenDefect(page);

  await pressButton(page, 'Video');

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('a double tap zooms a photo', async ({ page }) => {
  const photo = await openGallery(page);

  await doubleTap(page, { x: 200, y: 400 });

  await expect.poll(() => getScale(page, photo)).toBeCloseTo(2.5);
});

test('a pinch zooms a photo', async ({ page }) => {
  const photo = await openGallery(page);

  await dragFingers(page, [
    { x: 200, y: 370, distanceY: -150 },
    { x: 200, y: 430, distanceY: 150 },
  ]);

  await expect.poll(() => getScale(page, photo)).toBeGreaterThan(2);
});

test('a swipe shows the next photo', async ({ page }) => {
  await openGallery(page);

  await dragFingers(page, [{ x: 350, y: 400, distanceX: -300 }]);

  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
});
