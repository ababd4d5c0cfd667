import type { FileStore } from '../../src/platform/fileStore';

export type FakeFileStore = FileStore & {
  /** File contents by path. A copied file's content is its source URI. */
  contents: Map<string, string>;
};

export function createFakeFileStore(): FakeFileStore {
  const contents = new Map<string, string>();
  return {
    contents,
    hasFile: async (path) => contents.has(path),
    getUri: async (path) => `file:///documents/${path}`,
    readText: async (path) => contents.get(path) ?? null,
    writeText: async (path, text) => void contents.set(path, text),
    copyFile: async (sourceUri, path) => void contents.set(path, sourceUri),
    deleteFile: async (path) => void contents.delete(path),
    deleteDirectory: async (directory) => {
      for (const path of contents.keys()) {
        if (path.startsWith(`${directory}/`)) contents.delete(path);
      }
    },
  };
}
