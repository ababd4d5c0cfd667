import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import type { MediaSource } from '../../platform/mediaAdapter';
import { buildFileRequest } from '../../services/apiClient';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { VOLATILE_KEY } from '../../sync/cache/queryCache';
import type { MediaItem } from '../../types/media';
import { getMediaKey } from '../../utils/media';

export type MediaVariant = 'thumbnail' | 'full';

type MediaSourceState = {
  /** Undefined while a local file is being resolved, and after a failure. */
  source: MediaSource | undefined;
  hasFailed: boolean;
  reportFailure: () => void;
  retryLoad: () => void;
};

/** Resolves `item` for an image or a player. A failed load is retried when the connection returns. */
export function useMediaSource(item: MediaItem, variant: MediaVariant): MediaSourceState {
  const { files } = usePlatform();
  const path = getMediaKey(item);
  const isLocal = 'filePath' in item;
  // A path instead of a flag, because a recycled list row can receive another item.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  const localSource = useQuery({
    queryKey: [VOLATILE_KEY, 'attachmentSource', path],
    queryFn: isLocal ? async () => ({ uri: await files.getUri(path) }) : skipToken,
    staleTime: Infinity,
  });
  // expo-image can download a source with headers again whenever the object's identity changes.
  const serverSource = useMemo(
    () => buildFileRequest(variant === 'thumbnail' ? `${path}/thumbnail` : path),
    [path, variant],
  );

  useEffect(
    () =>
      useConnectivityStore.subscribe((state, previousState) => {
        if (previousState.isOffline && !state.isOffline) setFailedPath(null);
      }),
    [],
  );

  const source = isLocal ? localSource.data : serverSource;
  const hasFailed = failedPath === path || localSource.isError;
  return {
    source: hasFailed ? undefined : source,
    hasFailed,
    reportFailure: () => setFailedPath(path),
    retryLoad: () => setFailedPath(null),
  };
}
