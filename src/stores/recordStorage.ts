import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

type StoredRecord<Item> = { formatVersion: number; record: Item };

export type RecordStorage<Item> = {
  /** A record that cannot be read stays in storage and sets `hasReadError`. */
  readAll: () => Promise<{ records: Item[]; hasReadError: boolean }>;
  has: (id: string) => Promise<boolean>;
  write: (record: Item) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

/** After a failed read a form opens without its stored draft. */
function retryOnce<Result>(read: () => Promise<Result>): Promise<Result> {
  return read().catch(read);
}

/** One user's records of one collection, each under the key `<collection>:<userId>:<id>`. */
export function openRecordStorage<Item extends { id: string }>(
  collection: string,
  userId: string | undefined,
): RecordStorage<Item> {
  if (userId === undefined) throw new Error(`Collection ${collection} requires a signed-in user`);
  const keyPrefix = `${collection}:${userId}:`;

  async function readRecord(key: string): Promise<Item> {
    const json = await retryOnce(() => AsyncStorage.getItem(key));
    // Only `write` stores under this prefix, so a matching version implies the type.
    const stored = JSON.parse(json ?? '') as StoredRecord<Item>;
    if (stored.formatVersion !== FORMAT_VERSION) {
      throw new Error(`Unsupported formatVersion ${stored.formatVersion} at key ${key}`);
    }
    return stored.record;
  }

  return {
    readAll: async () => {
      const allKeys = await retryOnce(() => AsyncStorage.getAllKeys()).catch(() => null);
      if (allKeys === null) return { records: [], hasReadError: true };

      const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
      const results = await Promise.all(keys.map((key) => readRecord(key).catch(() => null)));
      const records = results.filter((record) => record !== null);
      return { records, hasReadError: records.length < keys.length };
    },
    has: async (id) => (await AsyncStorage.getItem(keyPrefix + id)) !== null,
    write: (record) => {
      const stored: StoredRecord<Item> = { formatVersion: FORMAT_VERSION, record };
      return AsyncStorage.setItem(keyPrefix + record.id, JSON.stringify(stored));
    },
    remove: (id) => AsyncStorage.removeItem(keyPrefix + id),
  };
}
