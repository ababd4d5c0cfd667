import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCapturedPhotos } from '../support/defectRecords';
import {
  listAttachmentFiles,
  openDefectForm,
  pickFromLibrary,
  saveDefect,
  takePhoto,
} from '../support/defectSteps';
import { buildDevice } from '../support/records';
import { waitForStoredText } from '../support/storage';
import { enterText, launchApp, pressButton, scanCode } from '../support/testApp';

async function waitForServerDefect(app) {
  await screen.findByText('Uploaded');
  return app.server.records.defects[0];
}

async function openRecorder() {
  await pressButton('Add video of AC-1');
  await pressButton('Record a video');
  return screen.findByTestId('video-camera');
}

describe('saving', () => {
  it('logs a defect for a scanned device', async () => {
    const device = buildDevice();
    const app = await launchApp({ path: 'defects/new', records: { devices: [device] } });
    await pressButton('Scan the QR label');
    await scanCode(device.qrCode);
    await pressButton('Continue');

    await saveDefect(' Oil leak ');

    expect(await waitForServerDefect(app)).toMatchObject({
      deviceId: device.id,
      description: 'Oil leak',
    });
  });

  it('requires a description', async () => {
    await openDefectForm();

    await saveDefect('  ');

    expect(await screen.findByText('Describe the defect')).toBeOnTheScreen();
  });

  it('keeps the description when the device is changed', async () => {
    const app = await openDefectForm();
    await enterText('Description', 'Oil leak');

    await pressButton(/^Device: AC-1/);
    await pressButton(/AC-2/);
    await pressButton('Save defect');

    expect(await waitForServerDefect(app)).toMatchObject({
      serialNo: 'AC-2',
      description: 'Oil leak',
    });
  });
});

describe('drafts', () => {
  it('restores the description and photo after an offline restart', async () => {
    const app = await openDefectForm();
    await enterText('Description', 'Oil leak');
    await takePhoto();
    app.server.isOffline = true;

    await app.restart(app.formPath);

    expect(await screen.findByDisplayValue('Oil leak')).toBeOnTheScreen();
    expect(screen.getByText('1 of 9')).toBeOnTheScreen();
  });

  it("deletes a discarded draft's files", async () => {
    const app = await openDefectForm();
    await takePhoto();

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitFor(() => expect(listAttachmentFiles(app)).toEqual([]));
  });

  it('recovers the photo after Android destroys the activity behind the camera', async () => {
    const app = await openDefectForm();
    app.platform.media.takePhoto = () => new Promise(() => undefined);
    await pressButton('Add photo of AC-1');
    await pressButton('Take a photo');
    await waitForStoredText('captureTarget');
    app.platform.media.interruptedCapture = buildCapturedPhotos(1);

    await app.restart('defects');
    await pressButton(/No description yet/);

    expect(await screen.findByText('1 of 9')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('uploads the re-encoded copy', async () => {
    const app = await openDefectForm();
    await takePhoto();

    await saveDefect();

    await waitForServerDefect(app);
    expect(app.server.records.uploads).toMatchObject([
      { content: 'file:///cache/1/image.jpg#encoded' },
    ]);
  });

  it('stops at nine', async () => {
    const app = await openDefectForm();
    await takePhoto();

    await pickFromLibrary(app, buildCapturedPhotos(12));

    expect(await screen.findByText('9 of 9')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add photo of AC-1')).not.toBeOnTheScreen();
  });

  it("deletes a removed photo's file", async () => {
    const app = await openDefectForm();
    await takePhoto();

    await pressButton('Photo 1 of AC-1');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitFor(() => expect(listAttachmentFiles(app)).toEqual([]));
  });

  it('keeps the other picks when one cannot be decoded', async () => {
    const app = await openDefectForm();
    jest.spyOn(app.platform.media, 'encodePhoto').mockRejectedValueOnce(new Error('Corrupt'));

    await pickFromLibrary(app, buildCapturedPhotos(3));

    expect(await screen.findByText(/A photo couldn't be saved/)).toBeOnTheScreen();
    expect(listAttachmentFiles(app)).toHaveLength(2);
  });

  it('offers Settings and the library when camera access is denied', async () => {
    const app = await openDefectForm();
    app.platform.media.isCameraGranted = false;

    await pressButton('Add photo of AC-1');
    await pressButton('Take a photo');

    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
    expect(screen.getByText('Choose from library')).toBeOnTheScreen();
  });
});

describe('video', () => {
  const buildVideo = (durationSeconds) => ({
    uri: 'file:///cache/clip.mp4',
    kind: 'video',
    durationSeconds,
  });

  it.each(['Stop recording', 'Close'])(
    'uploads a recording that ends with %s',
    async (buttonName) => {
      const app = await openDefectForm();
      fireEvent(await openRecorder(), 'ready');
      await pressButton('Start recording');

      await pressButton(buttonName);
      await saveDefect();

      expect((await waitForServerDefect(app)).media).toMatchObject([{ kind: 'video' }]);
    },
  );

  it('records without sound when microphone access is denied', async () => {
    const app = await openDefectForm();
    app.platform.media.isMicrophoneGranted = false;

    expect(await openRecorder()).toHaveProp('isMuted', true);
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  it('explains a camera that fails to start', async () => {
    await openDefectForm();

    fireEvent(await openRecorder(), 'error');

    expect(await screen.findByText(/The camera couldn't record/)).toBeOnTheScreen();
  });

  it('accepts a library video that is one second over the limit', async () => {
    await pickFromLibrary(await openDefectForm(), [buildVideo(61)]);

    expect(await screen.findByLabelText('Video of AC-1')).toBeOnTheScreen();
  });

  it('refuses a library video of 75 s', async () => {
    await pickFromLibrary(await openDefectForm(), [buildVideo(75)]);

    expect(await screen.findByText(/This video is 1:15 long/)).toBeOnTheScreen();
  });

  it('refuses a library video over 50 MB', async () => {
    const app = await openDefectForm();
    app.platform.media.fileSizeBytes = 50 * 1024 * 1024 + 1;

    await pickFromLibrary(app, [buildVideo(20)]);

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  });
});
