import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDefect, buildMedia } from '../support/defectRecords';
import { listAttachmentFiles, openDefectForm, saveDefect, takePhoto } from '../support/defectSteps';
import { buildAccount, buildDevice } from '../support/records';
import { waitForStoredText } from '../support/storage';
import {
  enterText,
  launchApp,
  pressButton,
  signIn,
  signOut,
  waitForTextRemoval,
} from '../support/testApp';

describe('list', () => {
  const device = buildDevice();
  const records = {
    devices: [device],
    defects: [
      buildDefect(device, { description: 'Cooler fins clogged\nGrinding dust' }),
      buildDefect(buildDevice(), { description: 'Drain valve stuck' }),
    ],
  };

  it('searches the descriptions', async () => {
    await launchApp({ path: 'defects', records });
    await screen.findByText('Drain valve stuck');

    await enterText('Description, serial or company', 'dust');

    await waitForTextRemoval('Drain valve stuck');
    expect(screen.getByText('Cooler fins clogged')).toBeOnTheScreen();
  });

  it('searches the cached list while offline', async () => {
    const app = await launchApp({ path: 'defects', records });
    await screen.findByText('Drain valve stuck');
    app.server.isOffline = true;

    await enterText('Description, serial or company', 'dust');

    await waitForTextRemoval('Drain valve stuck');
    expect(screen.getByText('Cooler fins clogged')).toBeOnTheScreen();
  });

  it("shows one device's defects", async () => {
    await launchApp({ path: `defects?deviceId=${device.id}`, records });

    expect(await screen.findByText('Cooler fins clogged')).toBeOnTheScreen();
    expect(screen.queryByText('Drain valve stuck')).not.toBeOnTheScreen();
  });

  it("shows one device's defects from the stored list after an offline restart", async () => {
    const app = await launchApp({ path: 'defects', records });
    await waitForStoredText('Drain valve stuck');
    app.server.isOffline = true;

    await app.restart(`defects?deviceId=${device.id}`);

    expect(await screen.findByText('Cooler fins clogged')).toBeOnTheScreen();
    expect(screen.queryByText('Drain valve stuck')).not.toBeOnTheScreen();
  });

  it('opens a listed defect for the first time while offline', async () => {
    const app = await launchApp({ path: 'defects', records });
    await screen.findByText('Cooler fins clogged');
    app.server.isOffline = true;

    await pressButton(/Cooler fins clogged/);

    expect(await screen.findByText('Grinding dust')).toBeOnTheScreen();
  });
});

describe('gallery', () => {
  const video = buildMedia({ kind: 'video', durationSeconds: 7 });
  const defect = buildDefect(buildDevice(), { media: [buildMedia(), video] });
  const openDetail = () =>
    launchApp({ path: `defects/${defect.id}`, records: { defects: [defect] } });

  it("plays the server's video with the bearer token", async () => {
    const app = await openDetail();

    await pressButton('Video');

    expect(await screen.findByTestId('video-player')).toHaveProp('source', {
      uri: `https://plenum.test${video.path}`,
      headers: { Authorization: `Bearer ${app.account.token}` },
    });
  });

  it('starts the video only on its own page', async () => {
    await openDetail();
    await pressButton('Photo 1');
    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();

    await pressButton('Next');

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });

  it('retries a video that failed to load', async () => {
    await openDetail();
    await pressButton('Video');
    fireEvent(await screen.findByTestId('video-player'), 'error');

    await pressButton('Retry');

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });
});

describe('a pending defect', () => {
  async function saveDefectOffline() {
    const app = await openDefectForm();
    await takePhoto();
    app.server.isOffline = true;
    await saveDefect();
    await screen.findByText('Pending');
    return app;
  }

  async function switchToOtherUser(app) {
    const otherAccount = buildAccount({ name: 'Tomás Reyes' });
    app.server.records.accounts.push(otherAccount);
    await pressButton('Go back');
    await signOut();
    await app.reconnect();
    await signIn(otherAccount);
  }

  it('shows its upload progress', async () => {
    await saveDefectOffline();

    expect(
      await screen.findByText("0 of 1 photo sent · resumes when you're back online"),
    ).toBeOnTheScreen();
  });

  it('becomes uploaded on its open detail screen', async () => {
    const app = await saveDefectOffline();
    await pressButton(/Oil leak/);
    await screen.findByText('Logged by');

    await app.reconnect();

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('is neither shown to nor sent as another user', async () => {
    const app = await saveDefectOffline();

    await switchToOtherUser(app);
    await pressButton(/^Defects/);

    expect(await screen.findByText('No defects yet')).toBeOnTheScreen();
    expect([...app.getRequests('uploadMedia'), ...app.getRequests('createDefect')]).toEqual([]);
  });

  it('is sent with its photo when its author signs in again', async () => {
    const app = await saveDefectOffline();
    await switchToOtherUser(app);
    await signOut();

    await signIn(app.account);

    await waitFor(() =>
      expect(app.server.records.defects).toMatchObject([
        { authorId: app.account.id, media: [{ kind: 'photo' }] },
      ]),
    );
  });
});

describe('a rejected defect', () => {
  async function saveRejectedDefect() {
    const app = await openDefectForm();
    await takePhoto();
    app.server.refuse('createDefect', 404, 'not_found');
    await saveDefect();
    await screen.findByText(/The server doesn't know this device/);
    app.server.refusals.clear();
    return app;
  }

  it('is sent after an edit without repeating its upload', async () => {
    const app = await saveRejectedDefect();

    await pressButton('Edit');
    await saveDefect('Oil leak at shaft seal');

    await screen.findByText('Uploaded');
    expect(app.server.records.defects).toMatchObject([
      { description: 'Oil leak at shaft seal', media: [{ kind: 'photo' }] },
    ]);
    expect(app.getRequests('uploadMedia')).toHaveLength(1);
  });

  it('keeps the file of a photo that an unsaved edit removed', async () => {
    const app = await saveRejectedDefect();
    await pressButton('Edit');

    await pressButton('Photo 1 of AC-1');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitForTextRemoval('Remove this photo?');
    expect(listAttachmentFiles(app)).toHaveLength(1);
  });

  it('is discarded together with an unsaved edit', async () => {
    const app = await saveRejectedDefect();
    await pressButton('Edit');
    await takePhoto();
    await pressButton('Go back');

    await pressButton('Discard');
    await pressButton('Discard item');

    expect(await screen.findByText('No defects yet')).toBeOnTheScreen();
    expect(listAttachmentFiles(app)).toEqual([]);
  });
});
