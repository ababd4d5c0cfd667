import type { ComponentType, Ref } from 'react';
import type { ViewerCommand, ViewerEvent } from '../pdfViewer/messages';
import { CACHE_DIRECTORY } from './fileStore';

/** Holds the downloaded PDFs. The viewer can show only files in this directory. */
export const PDF_DIRECTORY = `${CACHE_DIRECTORY}/pdfs`;

/** `totalBytes` is 0 or negative if the response has no Content-Length. */
export type DownloadProgress = { bytesWritten: number; totalBytes: number };

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

export type DownloadRequest = DownloadOptions & { uri: string; headers: Record<string, string> };

export type PdfViewerHandle = { sendCommand: (command: ViewerCommand) => void };

export type PdfViewerProps = {
  ref: Ref<PdfViewerHandle>;
  /** Must not change while the viewer is mounted. */
  path: string;
  onEvent: (event: ViewerEvent) => void;
};

/** Paths are relative to the document directory, as in FileStore. */
export type DocumentAdapter = {
  /** Rejects with an ApiError if the request fails, and may then leave a partial file. */
  downloadFile: (request: DownloadRequest, path: string) => Promise<void>;
  /** Returns the first `byteCount` bytes as ASCII text. */
  readFileHeader: (path: string, byteCount: number) => Promise<string>;
  /** Replaces the file at `path`, if there is one. */
  moveFile: (sourcePath: string, path: string) => Promise<void>;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Opens the system's share sheet. Dismissing it is not an error. */
  sharePdf: (path: string) => Promise<void>;
  /** Opens the system's print dialog. Dismissing it is not an error. */
  printPdf: (path: string) => Promise<void>;
};
