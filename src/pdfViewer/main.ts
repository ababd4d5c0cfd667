// Runs inside the WebView. `scripts/buildPdfViewer.ts` bundles it into one HTML asset.
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { EmbeddedDataFactory, readEmbeddedFile } from './embeddedFiles';
import type { ViewerCommand, ViewerEvent, ViewerFailure } from './messages';
import { createZoomControl, enablePinchZoom } from './zoom';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

// pdf.js keeps the 10 most recent pages, so this bounds their canvases at 120 MB.
// A page zoomed beyond the limit gets a second, sharp canvas for its visible part.
const MAX_CANVAS_PIXELS = 3_000_000;

const FAILURES_BY_ERROR_NAME: Record<string, ViewerFailure> = {
  PasswordException: 'password_required',
  InvalidPDFException: 'damaged_file',
  UnknownErrorException: 'damaged_file',
};

const container = document.querySelector<HTMLDivElement>('#container');
if (!container) throw new Error('The viewer page has no #container element');

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
// Without a scriptingManager, the scripts in a PDF never run.
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  removePageBorders: true,
});
const changeZoom = createZoomControl(viewer);

function postEvent(event: ViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

let reportedPageNumber = 0;

function reportPagePosition(): void {
  const { scrollTop, scrollHeight, clientHeight } = viewer.container;
  // pdf.js picks the first fully visible page, which a short last page never is.
  const isAtEnd = scrollTop > 0 && scrollHeight - clientHeight - scrollTop < 1;
  const pageNumber = isAtEnd ? viewer.pagesCount : viewer.currentPageNumber;
  if (pageNumber === reportedPageNumber) return;

  reportedPageNumber = pageNumber;
  postEvent({ type: 'page_shown', pageNumber, pageCount: viewer.pagesCount });
}

function startWorker(): Worker {
  const script = new Blob([readEmbeddedFile('pdf.worker.js')], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(script));
  worker.addEventListener('error', () => postEvent({ type: 'failed', reason: 'viewer_crashed' }));
  return worker;
}

async function openDocument(url: string): Promise<void> {
  // A WebView can report one page load twice.
  if (GlobalWorkerOptions.workerPort) return;
  GlobalWorkerOptions.workerPort = startWorker();

  // pdf.js reads a file: URL with XMLHttpRequest, which WebViews allow, unlike fetch.
  const pdfDocument = await getDocument({
    url,
    BinaryDataFactory: EmbeddedDataFactory,
    isEvalSupported: false,
    useSystemFonts: false,
  }).promise;
  // The viewer only logs an unreadable first page; this call rejects.
  await pdfDocument.getPage(1);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);

  await viewer.onePageRendered;
  reportPagePosition();
  eventBus.on('updateviewarea', reportPagePosition);
}

function handleMessage({ data }: MessageEvent<string>): void {
  // Only the app posts messages to this page.
  const command = JSON.parse(data) as ViewerCommand;
  switch (command.type) {
    case 'open':
      openDocument(command.url).catch((error: Error) =>
        postEvent({
          type: 'failed',
          reason: FAILURES_BY_ERROR_NAME[error.name] ?? 'viewer_crashed',
        }),
      );
      break;
    case 'zoom':
      changeZoom(command.factor);
      break;
    case 'go_to_page':
      viewer.currentPageNumber = command.pageNumber;
      break;
  }
}

linkService.setViewer(viewer);
linkService.externalLinkEnabled = false;
eventBus.on('pagesinit', () => {
  viewer.currentScaleValue = 'page-width';
});
enablePinchZoom(container, changeZoom);
// iOS dispatches a message on window and Android on document; the capture phase receives both.
window.addEventListener('message', handleMessage, { capture: true });
