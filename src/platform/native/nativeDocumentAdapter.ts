import { File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '../../services/apiError';
import type { DocumentAdapter, DownloadRequest } from '../documentAdapter';
import { getFile, prepareFile } from './nativeFileStore';
import { NativePdfViewer } from './NativePdfViewer';

// expo-file-system reports an HTTP status only in its message; Android's has the colon.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function convertToApiError(error: unknown): ApiError {
  const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
  return status ? new ApiError('http', Number(status)) : new ApiError('network');
}

async function downloadFile(
  { uri, headers, signal, onProgress }: DownloadRequest,
  path: string,
): Promise<void> {
  const file = prepareFile(path);

  let totalBytes = 0;
  try {
    await File.downloadFileAsync(uri, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: (progress) => {
        totalBytes = progress.totalBytes;
        onProgress(progress);
      },
    });
  } catch (error) {
    // A full disk and a lost connection raise the same kind of error.
    throw Paths.availableDiskSpace < totalBytes ? error : convertToApiError(error);
  }
}

/** `File.slice` would read the whole file into memory. */
function readFileHeader(path: string, byteCount: number): Promise<string> {
  const handle = getFile(path).open(FileMode.ReadOnly);
  try {
    return Promise.resolve(String.fromCharCode(...handle.readBytes(byteCount)));
  } finally {
    handle.close();
  }
}

function ignorePrintCancellation(error: Error & { code?: string }): void {
  if (error.code !== PRINT_CANCELLED_CODE) throw error;
}

export const nativeDocumentAdapter: DocumentAdapter = {
  downloadFile,
  readFileHeader,
  moveFile: (sourcePath, path) => getFile(sourcePath).move(getFile(path), { overwrite: true }),
  PdfViewer: NativePdfViewer,
  sharePdf: (path) =>
    shareAsync(getFile(path).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  printPdf: (path) => printAsync({ uri: getFile(path).uri }).catch(ignorePrintCancellation),
};
