import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { DownloadProgress } from '../../platform/documentAdapter';
import { hasStatus } from '../../services/apiError';
import { downloadPdf, getLocalPdfPath } from '../../services/documentService';
import { VOLATILE_KEY } from '../../sync/cache/queryCache';
import type { Resource } from '../useResource';
import { useRetryToast } from '../useRetryToast';

/** `data` is the path of the PDF on this phone. */
type PdfFile = Resource<string> & {
  /** Null unless a download has started. */
  progress: DownloadProgress | null;
  downloadAgain: () => Promise<void>;
};

/** Downloads the PDF at `serverPath` unless this phone has it. Unmounting cancels the download. */
export function usePdfFile(serverPath: string): PdfFile {
  const { platform, sessionManager } = useRuntime();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const localPath = getLocalPdfPath(serverPath);
  const queryKey = [VOLATILE_KEY, 'pdfFile', serverPath];

  async function ensureLocalFile(signal: AbortSignal): Promise<string> {
    if (await platform.files.hasFile(localPath)) return localPath;

    setProgress({ bytesWritten: 0, totalBytes: 0 });
    try {
      await downloadPdf(platform, serverPath, { signal, onProgress: setProgress });
    } catch (error) {
      // Downloads bypass the API client, which detects an expired session or a removed role.
      if (hasStatus(error, 401, 403)) void sessionManager.refreshUser();
      throw error;
    }
    return localPath;
  }

  // Not useResource: unsubscribing while another screen is on top would lose the reading position.
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => ensureLocalFile(signal),
    staleTime: Infinity,
  });
  useRetryToast({ error, dataUpdatedAt });

  async function downloadAgain(): Promise<void> {
    await platform.files.deleteFile(localPath);
    await queryClient.resetQueries({ queryKey });
  }

  return { data, error, staleSince: null, refetch, progress, downloadAgain };
}
