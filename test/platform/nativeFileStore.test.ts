import { File, Paths } from 'expo-file-system';
import { nativeFileStore } from '../../src/platform/native/nativeFileStore';

// Runs on the in-memory file system that expo-file-system ships for Jest.
afterEach(() => nativeFileStore.deleteDirectory('data'));

it('creates a file together with its parent directories', async () => {
  await nativeFileStore.writeText('data/queries/models.json', '[]');

  expect(await nativeFileStore.readText('data/queries/models.json')).toBe('[]');
});

it('replaces the content of an existing file', async () => {
  await nativeFileStore.writeText('data/index.json', 'old');

  await nativeFileStore.writeText('data/index.json', 'new');

  expect(await nativeFileStore.readText('data/index.json')).toBe('new');
});

it('keeps the previous content when a write fails', async () => {
  await nativeFileStore.writeText('data/index.json', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
    this.write('n');
    throw new Error('No space left on device');
  });

  await expect(nativeFileStore.writeText('data/index.json', 'new')).rejects.toThrow('No space');

  expect(await nativeFileStore.readText('data/index.json')).toBe('old');
});

it('reads a missing file as null', async () => {
  expect(await nativeFileStore.readText('data/missing.json')).toBeNull();
});

it('copies a file from the cache directory over an existing file', async () => {
  const source = new File(Paths.cache, 'viewer.html');
  source.write('new');
  await nativeFileStore.writeText('data/viewer.html', 'old');

  await nativeFileStore.copyFile(source.uri, 'data/viewer.html');

  expect(await nativeFileStore.readText('data/viewer.html')).toBe('new');
});

it('ignores the deletion of a missing file', async () => {
  await expect(nativeFileStore.deleteFile('data/missing.json')).resolves.toBeUndefined();
});

it('deletes a directory together with its files', async () => {
  await nativeFileStore.writeText('data/queries/models.json', '[]');

  await nativeFileStore.deleteDirectory('data');

  expect(await nativeFileStore.hasFile('data/queries/models.json')).toBe(false);
});
