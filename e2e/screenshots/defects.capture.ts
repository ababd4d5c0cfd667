import { test } from '@playwright/test';
import { buildPhotoFile, doubleTap, recordVideo, supplyFiles } from '../support/mediaSteps';
import { denyPermission, getVisibleText, goOffline, pressButton } from '../support/phone';
import { captureDataStates, captureScreen, openDemo, waitUntilLoaded } from './capture';

const SERIAL_NO = 'AC-2024-001';

async function openForm(page) {
  await openDemo(page, 'engineer', 'defects');
  await waitUntilLoaded(page);
  await pressButton(page, 'Log defect');
  await getVisibleText(page, SERIAL_NO).click();
}

async function fillForm(page, parts) {
  await page
    .getByLabel('Description', { exact: true })
    .fill('Air leak at the outlet valve\nHisses under load. Soap test shows bubbles at the stem.');
  await pressButton(page, `Add photo of ${SERIAL_NO}`);
  const files = await Promise.all(parts.map((part) => buildPhotoFile({ part })));
  await supplyFiles(page, 'Choose from library', files);
  await getVisibleText(page, `${parts.length} of 9`).waitFor();
}

async function getDefectPath(session) {
  return `defects/${(await session.call('GET', '/defects?q=cooler')).items[0].id}`;
}

/** Answers the first upload without storing it, and leaves the later ones to `handleRoute`. */
async function interceptUploads(page, handleRoute) {
  await page.route('**/media', handleRoute);
  await page.route('**/media', (route) => route.fulfill({ json: { path: '/media/1' } }), {
    times: 1,
  });
}

test('defect list', async ({ page }) => {
  await openDemo(page, 'engineer', 'defects');
  await page.getByRole('searchbox').fill('turbine');
  await page.getByRole('button', { name: 'Clear search' }).waitFor();
  await captureScreen(page, 'defect-list-no-results');
  await pressButton(page, 'Clear search');
  await captureDataStates(page, 'defect-list');
});

test('defect detail', async ({ page }) => {
  await openDemo(page, 'engineer', getDefectPath);
  await captureDataStates(page, 'defect-detail', { isList: false });
});

test('gallery', async ({ page }) => {
  await openDemo(page, 'engineer', getDefectPath);
  await pressButton(page, 'Photo 3');
  await captureScreen(page, 'media-gallery');
  await doubleTap(page, { x: 160, y: 330 });
  await captureScreen(page, 'media-gallery-zoomed');
  await pressButton(page, 'Close');
  await goOffline(page);
  await pressButton(page, 'Photo 1');
  await captureScreen(page, 'media-gallery-failed');
});

test('defect form', async ({ page }) => {
  await openForm(page);
  await pressButton(page, 'Save defect');
  await captureScreen(page, 'defect-form-invalid');
  await fillForm(page, ['valve', 'pipes', 'gauge', 'vessel', 'controller']);
  await recordVideo(page, SERIAL_NO);
  await captureScreen(page, 'defect-form-filled');
  await pressButton(page, `Video of ${SERIAL_NO}`);
  await captureScreen(page, 'media-player');
  await pressButton(page, 'Remove video');
  await captureScreen(page, 'media-remove');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'defect-form-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'defect-list-draft');
});

test('video sources', async ({ page }) => {
  await denyPermission(page, 'microphone');
  await openForm(page);
  await pressButton(page, `Add video of ${SERIAL_NO}`);
  await captureScreen(page, 'media-source-sheet');
  await pressButton(page, 'Record a video');
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'media-recorder-muted');
  await pressButton(page, 'Start recording');
  await captureScreen(page, 'media-recorder-recording');
});

test('capture failures', async ({ page }) => {
  await denyPermission(page, 'camera');
  await openForm(page);
  await pressButton(page, `Add photo of ${SERIAL_NO}`);
  await pressButton(page, 'Take a photo');
  await getVisibleText(page, 'Camera access is off').waitFor();
  await captureScreen(page, 'media-camera-denied');
  const file = { name: 'image.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') };
  await supplyFiles(page, 'Choose from library', [file]);
  await page.getByText(/couldn't be saved/).waitFor();
  await captureScreen(page, 'media-unreadable');
});

test('pending defect', async ({ page }) => {
  await openForm(page);
  await fillForm(page, ['valve', 'pipes', 'gauge']);
  await goOffline(page);
  await interceptUploads(page, (route) => route.abort());
  await pressButton(page, 'Save defect');
  await getVisibleText(page, /^1 of 3 photos sent/).waitFor();
  await captureScreen(page, 'defect-list-pending');
  await getVisibleText(page, 'Air leak at the outlet valve').click();
  await captureScreen(page, 'defect-detail-pending');
  await page.goto('/outbox');
  await waitUntilLoaded(page);
  await captureScreen(page, 'defect-outbox');
});

test('rejected defect', async ({ page }) => {
  await openForm(page);
  await fillForm(page, ['valve', 'pipes']);
  await interceptUploads(page, (route) =>
    route.fulfill({ status: 422, json: { code: 'corrupt_media' } }),
  );
  await pressButton(page, 'Save defect');
  await getVisibleText(page, 'Failed').waitFor();
  await captureScreen(page, 'defect-list-rejected');
  await getVisibleText(page, 'Failed').click();
  await captureScreen(page, 'defect-detail-rejected');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'defect-form-rejected');
});
