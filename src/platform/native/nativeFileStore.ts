/* eslint-disable @typescript-eslint/require-await -- async turns the library's synchronous throws into rejections. */
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../fileStore';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns the file at `path`, after creating its parent directories. */
export function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  hasFile: async (path) => getFile(path).exists,
  getUri: async (path) => getFile(path).uri,
  readText: async (path) => (getFile(path).exists ? getFile(path).text() : null),
  writeText: async (path, text) => {
    // Written under a temporary name, so that an interrupted write keeps the previous content.
    const temporaryFile = prepareFile(`${path}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(getFile(path), { overwrite: true });
  },
  copyFile: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
