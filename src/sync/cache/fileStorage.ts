import { CACHE_DIRECTORY, type FileStore } from '../../platform/fileStore';
import type { CacheStorage } from './boundedStorage';

/** Escapes every character that is not safe in a file name or a file URI. */
function getFilePath(key: string): string {
  const fileName = key.replace(/[^a-zA-Z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${CACHE_DIRECTORY}/queries/${fileName}.json`;
}

/** One file per query, for data that is too large for AsyncStorage or must never be evicted. */
export function createFileStorage(files: FileStore): CacheStorage {
  return {
    getItem: (key) => files.readText(getFilePath(key)),
    setItem: (key, value) => files.writeText(getFilePath(key), value),
    removeItem: (key) => files.deleteFile(getFilePath(key)),
    clear: () => files.deleteDirectory(CACHE_DIRECTORY),
  };
}
