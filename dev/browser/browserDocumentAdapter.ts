import axios from 'axios';
import type { DocumentAdapter } from '../../src/platform/documentAdapter';
import { ApiError } from '../../src/services/apiError';
import { browserFileStore, readBlob, writeBlob } from './browserFileStore';
import { BrowserPdfViewer } from './BrowserPdfViewer';

function throwApiError(error: unknown): never {
  const status = axios.isAxiosError(error) ? error.response?.status : undefined;
  throw status ? new ApiError('http', status) : new ApiError('network');
}

export const browserDocumentAdapter: DocumentAdapter = {
  downloadFile: async ({ uri, headers, signal, onProgress }, path) => {
    const response = await axios
      .get<Blob>(uri, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded, total = 0 }) =>
          onProgress({ bytesWritten: loaded, totalBytes: total }),
      })
      .catch(throwApiError);
    await writeBlob(path, response.data);
  },
  readFileHeader: async (path, byteCount) => (await readBlob(path)).slice(0, byteCount).text(),
  moveFile: async (sourcePath, path) => {
    await writeBlob(path, await readBlob(sourcePath));
    await browserFileStore.deleteFile(sourcePath);
  },
  PdfViewer: BrowserPdfViewer,
  sharePdf: async (path) => {
    const link = document.createElement('a');
    link.href = await browserFileStore.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
  printPdf: async (path) => void window.open(await browserFileStore.getUri(path)),
};
