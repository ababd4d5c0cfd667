import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { MediaSource, VideoPlayerProps } from '../../src/platform/mediaAdapter';

async function downloadVideo({ uri, headers }: MediaSource): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

/** A video element cannot send the Authorization header, so the file is downloaded first. */
export function BrowserVideoPlayer({ source, onError }: VideoPlayerProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    downloadVideo(source).then(setObjectUrl, () => reportError());
  }, [source]);

  return (
    <video
      src={objectUrl}
      autoPlay
      controls
      playsInline
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
