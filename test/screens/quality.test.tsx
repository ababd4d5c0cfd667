import { screen, waitFor } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import { buildQualityFile, PROCESS_COMPONENTS, QR_CODE } from '../support/qualityRecords';
import { takeNextPhoto } from '../support/qualitySteps';
import { enterText, launchApp, pressButton } from '../support/testApp';

const FILE_PATH = `quality-files/code/${encodeURIComponent(QR_CODE)}`;
const COMPLETION = {
  status: 'complete',
  completedByName: 'Hana Novak',
  completedAt: '2026-01-05T08:00:00Z',
};

function buildCompleteFile() {
  const file = buildQualityFile();
  const stages = file.stages.map((stage) => ({ ...stage, ...COMPLETION }));
  return { ...file, status: 'complete', stages };
}

function openFile(file, roles = ['inspector']) {
  return launchApp({ path: FILE_PATH, roles, records: { qualityFiles: [file] } });
}

async function typeNoteWithoutSaving(note) {
  await pressButton('Add a note');
  await enterText('Note', note);
  await pressButton('Close');
}

describe('a stage', () => {
  it('is not completed while a component lacks a photo', async () => {
    const app = await openFile(buildQualityFile(['Air end']));

    await pressButton('Complete stage');

    expect(await screen.findByText('Add a photo of: Main motor')).toBeOnTheScreen();
    expect(app.getRequests('completeQualityStage')).toEqual([]);
  });

  it('offers the next component after a photo', async () => {
    await openFile(buildQualityFile());

    await takeNextPhoto('Air end');

    expect(await screen.findByText('Next: Main motor')).toBeOnTheScreen();
  });

  it('lets a wrong photo be removed', async () => {
    const file = buildQualityFile(['Air end']);
    await openFile(file);

    await pressButton('Photo 1 of Air end');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitFor(() => expect(file.stages[0].photos).toEqual([]));
  });

  it('shows a photo once while its response is lost', async () => {
    const file = buildQualityFile();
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
    const file = buildQualityFile(PROCESS_COMPONENTS);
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
    const app = await openFile(buildQualityFile());
    await typeNoteWithoutSaving('Realigned the coupling');

    await app.restart(FILE_PATH);

    expect(await screen.findByText('Realigned the coupling')).toBeOnTheScreen();
  });

  it('is sent before its stage is completed', async () => {
    const file = buildQualityFile(PROCESS_COMPONENTS);
    await openFile(file);
    await typeNoteWithoutSaving('Realigned the coupling');

    await pressButton('Complete stage');

    await waitFor(() => expect(file.stages[0].status).toBe('complete'));
    expect(file.stages[0].note).toBe('Realigned the coupling');
  });
});

describe('an inspector', () => {
  it('resumes a file in progress from Home', async () => {
    await launchApp({
      roles: ['inspector'],
      records: { qualityFiles: [buildQualityFile(['Air end'])] },
    });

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
    await openFile(buildQualityFile(['Air end']), ['engineer']);

    await screen.findByText('No photo yet');

    expect(screen.queryAllByRole('button', { name: /^(Add|Complete|Next)/ })).toEqual([]);
  });

  it('reads that a machine has no file', async () => {
    await launchApp({ path: FILE_PATH, records: { devices: [buildDevice({ qrCode: QR_CODE })] } });

    expect(await screen.findByText('No quality file')).toBeOnTheScreen();
  });
});
