import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeDocumentAdapter } from '../../src/platform/native/nativeDocumentAdapter';
import { nativeFileStore } from '../../src/platform/native/nativeFileStore';

const mockPostMessage = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

const { downloadFile, readFileHeader, moveFile, sharePdf, printPdf, PdfViewer } =
  nativeDocumentAdapter;
const PDF_PATH = 'cache/pdfs/manual.pdf';
const pdfUri = new File(Paths.document, PDF_PATH).uri;

beforeEach(() => nativeFileStore.deleteDirectory('cache'));

describe('files', () => {
  const request = {
    uri: 'https://plenum.test/manuals/1/file',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1000);

  it('downloads with the headers and the abort signal', async () => {
    downloadFileAsync.mockResolvedValue(undefined);

    await downloadFile(request, PDF_PATH);

    const [uri, file, options] = downloadFileAsync.mock.lastCall;
    expect([uri, file.uri]).toEqual([request.uri, pdfUri]);
    expect(options).toMatchObject({ headers: request.headers, signal: request.signal });
  });

  it("reads the HTTP status from the platform's error message", async () => {
    const reason = Platform.select({
      ios: 'response has status 404',
      android: 'response has status: 404',
    });
    downloadFileAsync.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

    await expect(downloadFile(request, PDF_PATH)).rejects.toMatchObject({ status: 404 });
  });

  it('reports a failure without a status as a network error', async () => {
    downloadFileAsync.mockRejectedValue(new Error('Unable to resolve host'));

    await expect(downloadFile(request, PDF_PATH)).rejects.toMatchObject({ kind: 'network' });
  });

  it('does not report a full disk as a network error', async () => {
    downloadFileAsync.mockImplementation(async (_uri, _file, { onProgress }) => {
      onProgress({ bytesWritten: 1000, totalBytes: 5000 });
      throw new Error('ENOSPC');
    });

    await expect(downloadFile(request, PDF_PATH)).rejects.toThrow('ENOSPC');
  });

  it('reads the first bytes of a file', async () => {
    await nativeFileStore.writeText(PDF_PATH, '%PDF-1.7 content');

    expect(await readFileHeader(PDF_PATH, 5)).toBe('%PDF-');
  });

  it('moves a download over an existing file', async () => {
    await nativeFileStore.writeText(PDF_PATH, 'old');
    await nativeFileStore.writeText('cache/pdfs/download', 'new');

    await moveFile('cache/pdfs/download', PDF_PATH);

    expect(await nativeFileStore.readText(PDF_PATH)).toBe('new');
  });
});

describe('dialogs', () => {
  it('shares a file URI with the PDF type of both platforms', async () => {
    await sharePdf(PDF_PATH);

    expect(shareAsync).toHaveBeenCalledWith(pdfUri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('treats a dismissed print dialog as success', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printPdf(PDF_PATH)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(new Error('Printer is offline'));

    await expect(printPdf(PDF_PATH)).rejects.toThrow('Printer is offline');
  });
});

describe('viewer', () => {
  const CRASH_EVENT = { type: 'failed', reason: 'viewer_crashed' };

  function mountViewer(downloadAsync) {
    const onEvent = jest.fn();
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });
    render(<PdfViewer ref={null} path={PDF_PATH} onEvent={onEvent} />);
    return onEvent;
  }

  async function renderViewer() {
    await nativeFileStore.writeText('asset.html', '<!doctype html>');
    const localUri = await nativeFileStore.getUri('asset.html');
    const onEvent = mountViewer(async () => ({ localUri }));
    return { onEvent, webView: await screen.findByTestId('web-view') };
  }

  it('loads a copy of the bundled page', async () => {
    const { webView } = await renderViewer();

    expect(await new File(webView.props.source.uri).text()).toBe('<!doctype html>');
  });

  it('grants read access to the directory that holds the page and the PDF', async () => {
    const { webView } = await renderViewer();

    const directoryUri = pdfUri.replace('manual.pdf', '');
    expect(webView.props).toMatchObject({
      source: { uri: `${directoryUri}viewer.html` },
      allowingReadAccessToURL: expect.stringMatching(/\/cache\/pdfs\/?$/),
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
    });
  });

  it('opens the PDF by its file URI once the page has loaded', async () => {
    const { webView } = await renderViewer();

    fireEvent(webView, 'load');

    expect(JSON.parse(mockPostMessage.mock.lastCall[0])).toEqual({ type: 'open', url: pdfUri });
  });

  it("forwards the page's events", async () => {
    const { webView, onEvent } = await renderViewer();
    const event = { type: 'page_shown', pageNumber: 3, pageCount: 11 };

    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(event) } });

    expect(onEvent).toHaveBeenCalledWith(event);
  });

  it('allows navigation to its own page only', async () => {
    const { source, onShouldStartLoadWithRequest } = (await renderViewer()).webView.props;
    const urls = [source.uri, pdfUri, 'https://plenum.test/cache/pdfs/viewer.html', 'tel:5550100'];

    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([source.uri]);
  });

  it('reports the termination of the web process', async () => {
    const { webView, onEvent } = await renderViewer();

    fireEvent(
      webView,
      Platform.select({ ios: 'contentProcessDidTerminate', android: 'renderProcessGone' }),
    );

    expect(onEvent).toHaveBeenCalledWith(CRASH_EVENT);
  });

  it('reports a failure to copy the page', async () => {
    const onEvent = mountViewer(() => Promise.reject(new Error('ENOSPC')));

    await waitFor(() => expect(onEvent).toHaveBeenCalledWith(CRASH_EVENT));
  });
});
