import { Asset } from 'expo-asset';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import viewerPage from '../../assets/generated/pdf-viewer.html';
import { parseViewerEvent, type ViewerCommand } from '../../src/pdfViewer/messages';
import type { PdfViewerProps } from '../../src/platform/documentAdapter';
import { browserFileStore } from './browserFileStore';

/** Loads the phone's viewer page in an iframe, and gives it the bridge that a WebView would. */
export function BrowserPdfViewer({ ref, path, onEvent }: PdfViewerProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function sendCommand(command: ViewerCommand): void {
    frameRef.current?.contentWindow?.postMessage(JSON.stringify(command));
  }

  async function handleLoad(): Promise<void> {
    Object.assign(frameRef.current?.contentWindow ?? {}, {
      ReactNativeWebView: { postMessage: (json: string) => onEvent(parseViewerEvent(json)) },
    });
    sendCommand({ type: 'open', url: await browserFileStore.getUri(path) });
  }

  useImperativeHandle(ref, () => ({ sendCommand }));

  return (
    <iframe
      ref={frameRef}
      title="Document"
      src={Asset.fromModule(viewerPage).uri}
      onLoad={() => void handleLoad()}
      style={{ flex: 1, border: 0 }}
    />
  );
}
