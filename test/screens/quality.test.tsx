import { screen, waitFor } from '@testing-library/react-native';
import { MEMORY_CHECKLIST } from '../../dev/memoryServer/resources/qualityResource';
import { buildEmptyStages } from '../../src/utils/qualityStages';
import { buildDevice } from '../support/records';
import { enterText, launchApp, pressButton, scanCode, selectOption } from '../support/testApp';

const QR_CODE = 'https://example.com/m?id=7';
const FILE_PATH = `quality-files/code/${encodeURIComponent(QR_CODE)}`;
const PROCESS_COMPONENTS = ['Air end', 'Main motor'];
const COMPLETION = {
  status: 'complete',
  completedByName: 'Hana Novak',
  completedAt: '2026-01-05T08:00:00Z',
};

function buildFile(photographedComponents = [], processOverrides = {}) {
  const stages = buildEmptyStages(MEMORY_CHECKLIST, false);
  const photos = photographedComponents.map((component) => ({
    id: crypto.randomUUID(),
    component,
    path: `/media/${crypto.randomUUID()}`,
  }));
  Object.assign(stages[0], { photos }, processOverrides);
  return {
    id: crypto.randomUUID(),
    qrCode: QR_CODE,
    serialNo: 'AC-7',
    model: 'FS-55',
    status: 'in_progress',
    updatedAt: new Date().toISOString(),
    stages,
  };
}

function buildCompleteFile() {
  const file = buildFile();
  const stages = file.stages.map((stage) => ({ ...stage, ...COMPLETION }));
  return { ...file, status: 'complete', stages };
}

function openFile(file, roles = ['inspector']) {
  return launchApp({ path: FILE_PATH, roles, records: { qualityFiles: [file] } });
}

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

async function takeNextPhoto(component) {
  await pressButton(`Next: ${component}`);
  await screen.findByRole('button', { name: `Photo 1 of ${component}` });
}

async function typeNoteWithoutSaving(note) {
  await pressButton('Add a note');
  await enterText('Note', note);
  await pressButton('Close');
}

describe('a stage', () => {
  it('is not completed while a component lacks a photo', async () => {
    const app = await openFile(buildFile(['Air end']));

    await pressButton('Complete stage');

    expect(await screen.findByText('Add a photo of: Main motor')).toBeOnTheScreen();
    expect(app.getRequests('completeQualityStage')).toEqual([]);
  });

  it('offers the next component after a photo', async () => {
    await openFile(buildFile());

    await takeNextPhoto('Air end');

    expect(await screen.findByText('Next: Main motor')).toBeOnTheScreen();
  });

  it('lets a wrong photo be removed', async () => {
    const file = buildFile(['Air end']);
    await openFile(file);

    await pressButton('Photo 1 of Air end');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitFor(() => expect(file.stages[0].photos).toEqual([]));
  });

  it('shows a photo once while its response is lost', async () => {
    const file = buildFile();
    const app = await openFile(file);
    app.server.lostResponses.add('addQualityPhoto');
    await takeNextPhoto('Air end');
    await waitFor(() => expect(file.stages[0].photos).toHaveLength(1));
    file.stages[0].note = 'Downloaded again';

    await app.restart(FILE_PATH);

    await screen.findByText('Downloaded again');
    expect(screen.getAllByRole('button', { name: /^Photo \d of Air end/ })).toHaveLength(1);
  });

  it('sends a photo that it refused as locked once it is reopened', async () => {
    const file = buildFile(PROCESS_COMPONENTS);
    const app = await openFile(file);
    await pressButton('Add photo of Air end');
    Object.assign(file.stages[0], COMPLETION);
    app.server.refuse('addQualityPhoto', 409, 'stage_locked');
    await pressButton('Take a photo');
    await screen.findByText(/completed in the meantime/);
    app.server.refusals.clear();

    await pressButton('Reopen');
    await pressButton('Reopen stage');

    await waitFor(() => expect(file.stages[0].photos).toHaveLength(3));
  });
});

describe('an unsaved note', () => {
  it('survives a restart', async () => {
    const app = await openFile(buildFile());
    await typeNoteWithoutSaving('Realigned the coupling');

    await app.restart(FILE_PATH);

    expect(await screen.findByText('Realigned the coupling')).toBeOnTheScreen();
  });

  it('is sent before its stage is completed', async () => {
    const file = buildFile(PROCESS_COMPONENTS);
    await openFile(file);
    await typeNoteWithoutSaving('Realigned the coupling');

    await pressButton('Complete stage');

    await waitFor(() => expect(file.stages[0].status).toBe('complete'));
    expect(file.stages[0].note).toBe('Realigned the coupling');
  });
});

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
    await openListOffline({ qualityFiles: [buildFile(['Air end'])] });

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

describe('an inspector', () => {
  it('resumes a file in progress from Home', async () => {
    await launchApp({ roles: ['inspector'], records: { qualityFiles: [buildFile(['Air end'])] } });

    await pressButton(/^AC-7/);

    expect(await screen.findByText('Next: Main motor')).toBeOnTheScreen();
  });

  it('finds a complete file by a search among the files in progress', async () => {
    const records = { qualityFiles: [buildCompleteFile()] };
    await launchApp({ path: 'quality-files', roles: ['inspector'], records });

    await enterText('Serial number or company', 'ac-7');

    expect(await screen.findByText('AC-7')).toBeOnTheScreen();
  });

  it('scans the next machine from a complete file', async () => {
    await openFile(buildCompleteFile());

    await pressButton('Scan next');

    expect(await screen.findByTestId('scanner-preview')).toBeOnTheScreen();
  });
});

describe('an engineer', () => {
  it('cannot change a file', async () => {
    await openFile(buildFile(['Air end']), ['engineer']);

    await screen.findByText('No photo yet');

    expect(screen.queryAllByRole('button', { name: /^(Add|Complete|Next)/ })).toEqual([]);
  });

  it('reads that a machine has no file', async () => {
    await launchApp({ path: FILE_PATH, records: { devices: [buildDevice({ qrCode: QR_CODE })] } });

    expect(await screen.findByText('No quality file')).toBeOnTheScreen();
  });
});
