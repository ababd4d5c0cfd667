import { Asset } from 'expo-asset';
import { Directory, Paths } from 'expo-file-system';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { WebView } from 'react-native-webview';
import viewerPage from '../../../assets/generated/pdf-viewer.html';
import { parseViewerEvent, type ViewerCommand } from '../../pdfViewer/messages';
import { PDF_DIRECTORY, type PdfViewerProps } from '../documentAdapter';
import { getFile, nativeFileStore } from './nativeFileStore';

// iOS lets a WebView read one directory, which must hold both the page and the PDFs.
const VIEWER_PATH = `${PDF_DIRECTORY}/viewer.html`;

// react-native-webview opens any URL outside this list in the browser, without asking
// onShouldStartLoadWithRequest. With every origin listed, that callback can refuse them all.
const ALL_ORIGINS = ['*'];

/** Runs on every mount, because sign-out deletes the copy and an app update outdates it. */
async function installViewerPage(): Promise<void> {
  const { localUri, uri } = await Asset.fromModule(viewerPage).downloadAsync();
  await nativeFileStore.copyFile(localUri ?? uri, VIEWER_PATH);
}

/** Compares the end only, because iOS may report /var as /private/var. */
function isViewerUrl(url: string): boolean {
  return url.startsWith('file:///') && url.endsWith(`/${VIEWER_PATH}`);
}

export function NativePdfViewer({ ref, path, onEvent }: PdfViewerProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [isInstalled, setIsInstalled] = useState(false);

  function sendCommand(command: ViewerCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  function handleCrash(): void {
    onEvent({ type: 'failed', reason: 'viewer_crashed' });
  }

  useImperativeHandle(ref, () => ({ sendCommand }));

  const handleInstallError = useEffectEvent(handleCrash);
  useEffect(() => {
    installViewerPage().then(
      () => setIsInstalled(true),
      () => handleInstallError(),
    );
  }, []);

  if (!isInstalled) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: getFile(VIEWER_PATH).uri }}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={new Directory(Paths.document, PDF_DIRECTORY).uri}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => isViewerUrl(url)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls={false}
      // The system's font scale would shift the selectable text away from the drawn text.
      textZoom={100}
      onLoad={() => sendCommand({ type: 'open', url: getFile(path).uri })}
      onMessage={({ nativeEvent }) => onEvent(parseViewerEvent(nativeEvent.data))}
      onError={handleCrash}
      onContentProcessDidTerminate={handleCrash}
      onRenderProcessGone={handleCrash}
    />
  );
}
