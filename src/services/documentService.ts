import { type DownloadOptions, PDF_DIRECTORY } from '../platform/documentAdapter';
import { CACHE_DIRECTORY } from '../platform/fileStore';
import type { PlatformAdapters } from '../platform/platformAdapters';
import { buildFileRequest } from './apiClient';
import { ApiError } from './apiError';

const STALL_TIMEOUT_MS = 30_000;
const PDF_SIGNATURE = '%PDF-';
// Leaves room for a byte-order mark before the signature.
const HEADER_BYTE_COUNT = 8;
// At up to 4 bytes a character, this stays below the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

type Adapters = Pick<PlatformAdapters, 'documents' | 'files'>;

// Restarts with the app, so that a partial file left by a terminated app is overwritten.
let downloadCount = 0;

/** Returns where the PDF at `serverPath` is stored. The content at a server path never changes. */
export function getLocalPdfPath(serverPath: string): string {
  return `${PDF_DIRECTORY}/${serverPath.replace(/[^a-zA-Z0-9-]/g, '_')}.pdf`;
}

/** Downloads for as long as bytes keep arriving. */
async function downloadWithStallTimeout(
  { documents }: Adapters,
  serverPath: string,
  targetPath: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortDownload);
  if (signal.aborted) abortDownload();

  try {
    await documents.downloadFile(
      {
        ...buildFileRequest(serverPath),
        signal: controller.signal,
        onProgress: (progress) => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
          onProgress(progress);
        },
      },
      targetPath,
    );
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal.aborted;
    throw hasStalled ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Stores the PDF at `getLocalPdfPath(serverPath)`, completely or not at all. */
export async function downloadPdf(
  adapters: Adapters,
  serverPath: string,
  options: DownloadOptions,
): Promise<void> {
  const { documents, files } = adapters;
  downloadCount += 1;
  const temporaryPath = `${PDF_DIRECTORY}/download-${downloadCount}.tmp`;

  try {
    await downloadWithStallTimeout(adapters, serverPath, temporaryPath, options);
    // A captive portal answers with its sign-in page and status 200.
    const header = await documents.readFileHeader(temporaryPath, HEADER_BYTE_COUNT);
    if (!header.includes(PDF_SIGNATURE)) throw new ApiError('unexpected_response', 200);
    await documents.moveFile(temporaryPath, getLocalPdfPath(serverPath));
  } finally {
    await files.deleteFile(temporaryPath);
  }
}

/** Copies a stored PDF to the name that its recipient sees, and returns the path of the copy. */
export async function exportPdf(
  { files }: Adapters,
  localPath: string,
  fileName: string,
): Promise<string> {
  const words = fileName.replace(/\.pdf$/i, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Document'];
  const baseName = [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  const exportPath = `${CACHE_DIRECTORY}/exports/${baseName}.pdf`;
  await files.copyFile(await files.getUri(localPath), exportPath);
  return exportPath;
}
