import { expect } from '@playwright/test';
import { drawDemoPhoto } from '../../dev/demo/demoPhotos';
import { pressButton } from './phone';

/** Presses a button of the source sheet and answers the file chooser that stands in for the picker. */
export async function supplyFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function buildPhotoFile(photo = { part: 'airEnd' }) {
  return { name: 'image.jpg', mimeType: 'image/jpeg', buffer: await drawDemoPhoto(photo) };
}

/** Fills the empty photo slot of `subject` from the camera. */
export async function takePhoto(page, subject, photo) {
  await pressButton(page, `Add photo of ${subject}`);
  await supplyFiles(page, 'Take a photo', [await buildPhotoFile(photo)]);
  await expect(page.locator('[aria-label^="Add photo"][aria-busy="true"]')).toHaveCount(0);
}

/** Fills the empty video slot of `subject` with a recording of about two seconds. */
export async function recordVideo(page, subject) {
  await pressButton(page, `Add video of ${subject}`);
  await pressButton(page, 'Record a video');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await pressButton(page, 'Stop recording');
  await page.getByRole('button', { name: `Video of ${subject}`, exact: true }).waitFor();
}

/** Moves each finger from its `x` and `y` by its `distanceX` and `distanceY`, all at once. */
export async function dragFingers(page, fingers) {
  const stepCount = 10;
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ x, y, distanceX = 0, distanceY = 0 }) => ({
        x: x + (distanceX * step) / stepCount,
        y: y + (distanceY * step) / stepCount,
      })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function doubleTap(page, { x, y }) {
  return page.mouse.dblclick(x, y);
}
