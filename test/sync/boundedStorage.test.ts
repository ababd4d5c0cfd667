import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBoundedStorage } from '../../src/sync/cache/boundedStorage';

const VALUE_OF_450_KB = 'x'.repeat(450_000);

async function writeEntries(storage, indexes) {
  for (const index of indexes) await storage.setItem(`query-${index}`, VALUE_OF_450_KB);
}

it('evicts the least recently written entry beyond 3 MB', async () => {
  await writeEntries(createBoundedStorage('query'), [1, 2, 3, 4, 5, 6, 1, 7]);

  const keys = await AsyncStorage.getAllKeys();
  expect(keys).toContain('query-1');
  expect(keys).not.toContain('query-2');
});

it('counts the entries that were written before a restart', async () => {
  await writeEntries(createBoundedStorage('query'), [1, 2, 3, 4, 5, 6]);

  await writeEntries(createBoundedStorage('query'), [7]);

  expect(await AsyncStorage.getAllKeys()).not.toContain('query-1');
});

it('skips an entry whose UTF-8 size exceeds 500 KB', async () => {
  const storage = createBoundedStorage('query');

  await storage.setItem('query-large', '苏'.repeat(200_000));

  expect(await storage.getItem('query-large')).toBeNull();
});

it('keeps drafts and queue entries when it is cleared', async () => {
  const storage = createBoundedStorage('query');
  await storage.setItem('query-1', 'cached');
  await AsyncStorage.setItem('queue:user:1', 'unsent');

  await storage.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(['queue:user:1']);
});
