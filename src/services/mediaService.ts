import type { Media } from '../types/api';
import { requestJson } from './apiClient';
import { ApiError } from './apiError';

// A large file may take many minutes on a weak signal, so only the time without progress is limited.
const STALL_TIMEOUT_MS = 45_000;

type UploadOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Uploads the multipart fields `id` and `file`, and returns the file's path on the server. */
export async function uploadMedia(
  form: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();

  try {
    const { path } = await requestJson<Partial<Media>>({
      method: 'post',
      url: '/media',
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(progress);
      },
    });
    if (typeof path !== 'string') throw new ApiError('unexpected_response');
    return path;
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal.aborted;
    throw hasStalled ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}
