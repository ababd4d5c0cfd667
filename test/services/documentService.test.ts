import { createFakeDocumentAdapter } from '../../dev/fakes/fakeDocumentAdapter';
import { createFakeFileStore } from '../../dev/fakes/fakeFileStore';
import { downloadPdf } from '../../src/services/documentService';

/** Downloads a PDF that arrives in three chunks, `chunkIntervalMs` apart. */
async function downloadInChunks(chunkIntervalMs) {
  const files = createFakeFileStore();
  const documents = createFakeDocumentAdapter(files);
  documents.fetchContent = async ({ signal, onProgress }) => {
    for (const bytesWritten of [1, 2, 3]) {
      jest.advanceTimersByTime(chunkIntervalMs);
      if (signal.aborted) throw new Error('Aborted');
      onProgress({ bytesWritten, totalBytes: 3 });
    }
    return '%PDF-1.7';
  };
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };
  await downloadPdf({ documents, files }, '/manuals/1/file', options);
  return [...files.contents.values()];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('completes a slow download while bytes keep arriving', async () => {
  expect(await downloadInChunks(29_000)).toEqual(['%PDF-1.7']);
});

it('times out after 30 s without a byte', async () => {
  await expect(downloadInChunks(30_000)).rejects.toMatchObject({ kind: 'timeout' });
});
