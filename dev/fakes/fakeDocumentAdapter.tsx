import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { ViewerCommand } from '../../src/pdfViewer/messages';
import type {
  DocumentAdapter,
  DownloadRequest,
  PdfViewerProps,
} from '../../src/platform/documentAdapter';
import type { FakeFileStore } from './fakeFileStore';

export type FakeDocumentAdapter = DocumentAdapter & {
  /** Returns the body of a download. A test replaces it to fail, stall or return other content. */
  fetchContent: (request: DownloadRequest) => Promise<string>;
  pageCount: number;
  downloads: DownloadRequest[];
  viewerCommands: ViewerCommand[];
  sharedPaths: string[];
  printedPaths: string[];
};

/** The viewer shows page 1 at once. A test fires `event` on the test ID `pdf-viewer` for more. */
export function createFakeDocumentAdapter(files: FakeFileStore): FakeDocumentAdapter {
  function FakePdfViewer({ ref, ...props }: PdfViewerProps): ReactElement {
    useImperativeHandle(ref, () => ({
      sendCommand: (command) => void adapter.viewerCommands.push(command),
    }));
    const showFirstPage = useEffectEvent(() =>
      props.onEvent({ type: 'page_shown', pageNumber: 1, pageCount: adapter.pageCount }),
    );
    useEffect(() => showFirstPage(), []);
    return <View testID="pdf-viewer" {...props} />;
  }

  const adapter: FakeDocumentAdapter = {
    fetchContent: async () => '%PDF-1.7',
    pageCount: 3,
    downloads: [],
    viewerCommands: [],
    sharedPaths: [],
    printedPaths: [],
    downloadFile: async (request, path) => {
      adapter.downloads.push(request);
      // As on Android, a failed download leaves a partial file.
      await files.writeText(path, '%PDF-');
      await files.writeText(path, await adapter.fetchContent(request));
    },
    readFileHeader: async (path, byteCount) => (files.contents.get(path) ?? '').slice(0, byteCount),
    moveFile: async (sourcePath, path) => {
      await files.writeText(path, files.contents.get(sourcePath) ?? '');
      await files.deleteFile(sourcePath);
    },
    PdfViewer: FakePdfViewer,
    sharePdf: async (path) => void adapter.sharedPaths.push(path),
    printPdf: async (path) => void adapter.printedPaths.push(path),
  };
  return adapter;
}
