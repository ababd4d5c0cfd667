import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/services/apiError';
import { createTestApp, enterText, pressButton, signOut } from '../support/testApp';
import { buildManual } from '../support/toolboxRecords';

const MEGABYTE = 1024 * 1024;
const manual = buildManual({ title: '说明书 1/2' });
const path = `manuals/${manual.id}`;

async function openManual(documentOverrides = {}) {
  const app = await createTestApp({ records: { manuals: [manual] } });
  Object.assign(app.platform.documents, documentOverrides);
  await app.launch(path);
  await waitFor(() => expect(app.platform.documents.downloads).toHaveLength(1));
  return { ...app, documents: app.platform.documents };
}

function rejectOnAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function listDownloadedFiles({ platform }) {
  return [...platform.files.contents.keys()].filter((filePath) => /\.(pdf|tmp)$/.test(filePath));
}

async function failViewer(reason) {
  await screen.findByText('Page 1 of 3');
  fireEvent(screen.getByTestId('pdf-viewer'), 'event', { type: 'failed', reason });
}

describe('download', () => {
  it('requests the file with the session token', async () => {
    const { documents, account } = await openManual();

    expect(documents.downloads[0]).toMatchObject({
      uri: `https://plenum.test${manual.path}`,
      headers: { Authorization: `Bearer ${account.token}` },
    });
  });

  it('shows the progress', async () => {
    const { documents } = await openManual({ fetchContent: rejectOnAbort });

    act(() =>
      documents.downloads[0].onProgress({ bytesWritten: 6 * MEGABYTE, totalBytes: 30 * MEGABYTE }),
    );

    expect(screen.getByText('6.0 MB of 30.0 MB')).toBeOnTheScreen();
  });

  it('cancels on leaving and deletes the partial file', async () => {
    const app = await openManual({ fetchContent: rejectOnAbort });

    await pressButton('Go back');

    await waitFor(() => expect(listDownloadedFiles(app)).toEqual([]));
    expect(app.documents.downloads[0].signal.aborted).toBe(true);
  });

  it("does not keep a captive portal's page", async () => {
    const app = await openManual({ fetchContent: async () => '<!doctype html>' });

    await screen.findAllByText(/may need a Wi-Fi sign-in/);
    expect(listDownloadedFiles(app)).toEqual([]);
  });

  it('succeeds on Retry after a lost connection', async () => {
    const fetchContent = jest.fn().mockResolvedValue('%PDF-1.7');
    await openManual({ fetchContent: fetchContent.mockRejectedValueOnce(new ApiError('network')) });

    await pressButton('Retry');

    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
  });

  it('returns to sign-in when the token was revoked', async () => {
    const app = await createTestApp({ records: { manuals: [manual] } });
    app.platform.documents.fetchContent = async () => {
      app.account.token = 'revoked';
      throw new ApiError('http', 401);
    };

    await app.launch(path);

    expect(await screen.findByLabelText('Phone number or e-mail')).toBeOnTheScreen();
  });

  it('reopens offline without another download', async () => {
    const app = await openManual();
    await screen.findByText('Page 1 of 3');
    await app.waitForReferenceData('manuals');
    app.server.isOffline = true;

    await app.restart(path);

    await screen.findByText('Page 1 of 3');
    expect(app.documents.downloads).toHaveLength(1);
  });

  it('deletes the PDF and its shared copy at sign-out', async () => {
    const app = await openManual();
    await pressButton('Share');
    await pressButton('Go back');

    await signOut();

    expect(listDownloadedFiles(app)).toEqual([]);
  });
});

describe('viewer', () => {
  it('zooms in from its button', async () => {
    const { documents } = await openManual();

    await pressButton('Zoom in');

    expect(documents.viewerCommands).toEqual([{ type: 'zoom', factor: 1.5 }]);
  });

  it('refuses a page number beyond the last page', async () => {
    await openManual();
    await pressButton('Page 1 of 3');

    await enterText('Page number', '4');
    await pressButton('Go');

    expect(await screen.findByText('Enter a page from 1 to 3')).toBeOnTheScreen();
  });

  it('downloads a damaged file again', async () => {
    const { documents } = await openManual();
    await failViewer('damaged_file');

    await pressButton('Download again');

    await screen.findByText('Page 1 of 3');
    expect(documents.downloads).toHaveLength(2);
  });

  it('restarts after a crash from the stored file', async () => {
    const { documents } = await openManual();
    await failViewer('viewer_crashed');

    await pressButton('Retry');

    await screen.findByText('Page 1 of 3');
    expect(documents.downloads).toHaveLength(1);
  });
});

describe('export', () => {
  it('shares under a readable name without path separators', async () => {
    const { documents } = await openManual();

    await pressButton('Share');

    expect(documents.sharedPaths).toEqual(['cache/exports/PM-75-说明书-1-2.pdf']);
  });

  it('opens one print dialog for a double tap', async () => {
    const { documents } = await openManual();
    const button = await screen.findByRole('button', { name: 'Print' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(documents.printedPaths).toHaveLength(1);
  });

  it('reports a failure to print', async () => {
    await openManual({ printPdf: () => Promise.reject(new Error('No print service')) });

    await pressButton('Print');

    expect(await screen.findByText("Couldn't print this document. Try again.")).toBeOnTheScreen();
  });
});
