import type { FileStore } from '../../src/platform/fileStore';

// The Cache API keeps blobs across reloads, like the phone's document directory.
const openCache = (): Promise<Cache> => caches.open('documents');
const getCacheUrl = (path: string): string =>
  `${window.location.origin}/${encodeURIComponent(path)}`;

async function findFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(getCacheUrl(path));
}

export async function readBlob(path: string): Promise<Blob> {
  const file = await findFile(path);
  if (!file) throw new Error(`File ${path} does not exist`);
  return file.blob();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(getCacheUrl(path), new Response(blob));
}

export const browserFileStore: FileStore = {
  hasFile: async (path) => (await findFile(path)) !== undefined,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  readText: async (path) => (await findFile(path))?.text() ?? null,
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  copyFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  deleteFile: async (path) => void (await (await openCache()).delete(getCacheUrl(path))),
  deleteDirectory: async (path) => {
    const cache = await openCache();
    const requests = await cache.keys();
    const containedRequests = requests.filter(({ url }) => url.startsWith(getCacheUrl(`${path}/`)));
    await Promise.all(containedRequests.map((request) => cache.delete(request)));
  },
};
