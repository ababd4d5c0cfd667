import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage } from '@tanstack/query-persist-client-core';
import { createTaskSerializer } from '../../utils/taskSerializer';

// Android allows 6 MB in all and about 2 MB an entry. The rest is left to drafts and the queue.
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_ENTRY_BYTES = 500_000;

const textEncoder = new TextEncoder();

export type CacheStorage = PersisterStorage & { clear: () => Promise<void> };

function measureEntry(key: string, value: string): number {
  return textEncoder.encode(key + value).length;
}

/** AsyncStorage for the keys that start with `keyPrefix`; evicts the least recently written. */
export function createBoundedStorage(keyPrefix: string): CacheStorage {
  const runExclusively = createTaskSerializer();
  const manifestKey = `${keyPrefix}.manifest`;

  /** Returns the byte size of each stored key, oldest write first. */
  async function readManifest(): Promise<Map<string, number>> {
    const json = (await AsyncStorage.getItem(manifestKey)) ?? '[]';
    // Only writeEntry stores the manifest.
    return new Map(JSON.parse(json) as [string, number][]);
  }

  async function writeEntry(key: string, value: string): Promise<void> {
    const entryBytes = measureEntry(key, value);
    if (entryBytes > MAX_ENTRY_BYTES) return;

    const manifest = await readManifest();
    manifest.delete(key);
    manifest.set(key, entryBytes);

    let totalBytes = [...manifest.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    for (const [oldestKey, byteCount] of manifest) {
      if (totalBytes <= MAX_TOTAL_BYTES) break;
      await AsyncStorage.removeItem(oldestKey);
      manifest.delete(oldestKey);
      totalBytes -= byteCount;
    }
    await AsyncStorage.multiSet([
      [manifestKey, JSON.stringify([...manifest])],
      [key, value],
    ]);
  }

  async function removeAllEntries(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove([
      manifestKey,
      ...keys.filter((key) => key.startsWith(keyPrefix)),
    ]);
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => runExclusively(() => writeEntry(key, value)),
    removeItem: (key) => AsyncStorage.removeItem(key),
    clear: () => runExclusively(removeAllEntries),
  };
}
