import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import type { MediaItem } from '../../types/media';
import { DarkMessage } from './DarkMessage';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = {
  item: MediaItem;
  label: string;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

export function GalleryPage({ item, ...photoProps }: Props): ReactElement | null {
  const { VideoPlayer } = usePlatform().media;
  const { source, hasFailed, reportFailure, retryLoad } = useMediaSource(item, 'full');

  if (hasFailed && 'filePath' in item) {
    const message = `This ${item.kind} can't be opened on this phone.`;
    return <DarkMessage icon="alert-circle-outline" message={message} />;
  }
  if (hasFailed) {
    const message = `Couldn't load this ${item.kind}. Check your connection.`;
    return <DarkMessage icon="cloud-offline-outline" message={message} onRetry={retryLoad} />;
  }
  if (!source) return null;
  if (item.kind === 'photo') {
    return <ZoomablePhoto source={source} onError={reportFailure} {...photoProps} />;
  }
  // Mounted only on the current page, so that it is silent and downloads nothing elsewhere.
  return photoProps.isCurrent ? <VideoPlayer source={source} onError={reportFailure} /> : null;
}
