import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext';
import type { ViewerEvent } from '../../pdfViewer/messages';
import type { PdfViewerHandle } from '../../platform/documentAdapter';
import { borderWidths, colors } from '../../theme';
import { PageControls } from './PageControls';
import { PdfExportBar } from './PdfExportBar';
import { PdfFailureState } from './PdfFailureState';
import { PdfLoadingState } from './PdfLoadingState';

// A WebView that is too old to run the viewer's script sends no event at all.
const FIRST_PAGE_TIMEOUT_MS = 60_000;

type Props = { localPath: string; fileName: string; onDownloadAgain: () => Promise<void> };

/** Shows a PDF that is on this phone. */
export function PdfReader({ localPath, fileName, onDownloadAgain }: Props): ReactElement {
  const { documents } = usePlatform();
  const viewerRef = useRef<PdfViewerHandle>(null);
  const [lastEvent, setLastEvent] = useState<ViewerEvent | null>(null);

  useEffect(() => {
    if (lastEvent !== null) return;
    const timer = setTimeout(
      () => setLastEvent({ type: 'failed', reason: 'viewer_crashed' }),
      FIRST_PAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [lastEvent]);

  function restartViewer(): void {
    setLastEvent(null);
  }

  return (
    <>
      {lastEvent?.type === 'failed' ? (
        <PdfFailureState
          reason={lastEvent.reason}
          onRestart={restartViewer}
          onDownloadAgain={() => void onDownloadAgain().then(restartViewer)}
        />
      ) : (
        <View style={styles.viewer}>
          <documents.PdfViewer ref={viewerRef} path={localPath} onEvent={setLastEvent} />
          {lastEvent ? (
            <PageControls
              position={lastEvent}
              onCommand={(command) => viewerRef.current?.sendCommand(command)}
            />
          ) : (
            <View style={StyleSheet.absoluteFill}>
              <PdfLoadingState />
            </View>
          )}
        </View>
      )}
      <PdfExportBar localPath={localPath} fileName={fileName} />
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, borderTopWidth: borderWidths.regular, borderTopColor: colors.border },
});
