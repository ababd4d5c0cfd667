import { screen, waitFor } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import { buildQualityFile, PROCESS_COMPONENTS, QR_CODE } from '../support/qualityRecords';
import { takeNextPhoto } from '../support/qualitySteps';
import { enterText, launchApp, pressButton, scanCode, selectOption } from '../support/testApp';

async function openListOffline(records) {
  const app = await launchApp({ path: 'quality-files', roles: ['inspector'], records });
  await app.waitForReferenceData('qualityChecklist');
  await app.waitForReferenceData('deviceIndex');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  app.server.isOffline = true;
  return app;
}

async function scanLabel() {
  await pressButton('Scan a QR label');
  await scanCode(QR_CODE);
}

async function registerMachine() {
  await scanLabel();
  await pressButton('Register machine');
  await enterText('Serial number', 'AC-7');
  await enterText('Model', 'FS-55');
  await selectOption('Standard');
  await pressButton('Register and start file');
}

describe('offline', () => {
  it('registers, photographs and completes a new machine, and sends it after a restart', async () => {
    const app = await openListOffline();
    await registerMachine();
    for (const [index, components] of [
      PROCESS_COMPONENTS,
      ['Full-load run'],
      ['Packing'],
    ].entries()) {
      if (index > 0) await pressButton('Next stage');
      for (const component of components) await takeNextPhoto(component);
      await pressButton('Complete stage');
    }
    await screen.findByText('Finished inspection complete');

    await app.restart();
    await app.reconnect();

    const { qualityFiles } = app.server.records;
    await waitFor(() =>
      expect(qualityFiles).toMatchObject([{ serialNo: 'AC-7', status: 'complete' }]),
    );
    expect(qualityFiles[0].stages.map(({ photos }) => photos.length)).toEqual([2, 1, 1]);
  });

  it('lists an unsent file as pending', async () => {
    await openListOffline();
    await registerMachine();
    await screen.findByText('Process 0/2');

    await pressButton('Go back');

    expect(await screen.findByRole('button', { name: /AC-7/ })).toHaveTextContent(/Pending/);
  });

  it('opens an unsent file when its label is scanned again', async () => {
    const app = await openListOffline();
    await registerMachine();
    await takeNextPhoto('Air end');
    await app.restart('quality-files');

    await scanLabel();

    expect(await screen.findByText('Next: Main motor')).toBeOnTheScreen();
  });

  it("starts a known device's file with the checklist of its series", async () => {
    await openListOffline({ devices: [buildDevice({ qrCode: QR_CODE, isNewSeries: true })] });

    await scanLabel();

    expect(await screen.findByText('Inverter')).toBeOnTheScreen();
  });

  it('opens a listed file that was never opened before', async () => {
    await openListOffline({ qualityFiles: [buildQualityFile(['Air end'])] });

    await pressButton(/AC-7/);

    expect(await screen.findByText('Next: Main motor')).toBeOnTheScreen();
  });

  it("refuses another machine's serial number", async () => {
    await openListOffline({ devices: [buildDevice({ serialNo: 'ac-7' })] });

    await registerMachine();

    expect(
      await screen.findByText('Another machine already has this serial number'),
    ).toBeOnTheScreen();
  });

  it('keeps the photos of a refused registration until it is corrected', async () => {
    const app = await openListOffline();
    await registerMachine();
    await takeNextPhoto('Air end');
    app.server.refuse('createQualityFile', 409, 'serial_no_in_use');
    await app.reconnect();
    await pressButton('Edit');
    app.server.refusals.clear();

    await enterText('Serial number', 'AC-8');
    await pressButton('Register and start file');

    const stages = [{ photos: [{ component: 'Air end' }] }, {}, {}];
    await waitFor(() =>
      expect(app.server.records.qualityFiles).toMatchObject([{ serialNo: 'AC-8', stages }]),
    );
  });
});

it('downloads the device index again after a registration is sent', async () => {
  const app = await launchApp({ path: 'quality-files', roles: ['inspector'] });
  await app.waitForReferenceData('deviceIndex');
  await screen.findByText('No files in progress');

  await registerMachine();

  await waitFor(() => expect(app.getRequests('getDeviceIndex')).toHaveLength(2));
});
