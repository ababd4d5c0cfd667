/** Deleted at sign-out. Everything downloaded from the server is stored below it. */
export const CACHE_DIRECTORY = 'cache';

/**
 * Files in the document directory. Paths are relative to it, because its absolute path changes
 * when iOS updates the app. Writing creates missing parent directories.
 */
export type FileStore = {
  hasFile: (path: string) => Promise<boolean>;
  getUri: (path: string) => Promise<string>;
  /** Returns null if the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  writeText: (path: string, text: string) => Promise<void>;
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
};
