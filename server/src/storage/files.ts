import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config.ts';

/** Inside MEDIA_DIRECTORY, so that moving a file into place is an atomic rename. */
export function getTemporaryDirectory(config: Config): string {
  return path.join(config.mediaDirectory, 'tmp');
}

async function flushToDisk(targetPath: string): Promise<void> {
  const handle = await open(targetPath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Moves a file from the temporary directory to `relativePath`, atomically and durably. */
export async function moveIntoStorage(
  config: Config,
  temporaryPath: string,
  relativePath: string,
): Promise<void> {
  const targetPath = path.join(config.mediaDirectory, relativePath);
  await mkdir(path.dirname(targetPath), { recursive: true });
  await flushToDisk(temporaryPath);
  await rename(temporaryPath, targetPath);

  // A directory entry survives a power loss only after its parent directory is flushed.
  let directory = relativePath;
  do {
    directory = path.dirname(directory);
    await flushToDisk(path.join(config.mediaDirectory, directory));
  } while (directory !== '.');
}

/** Writes `content` to `relativePath`, atomically and durably. */
export async function writeIntoStorage(
  config: Config,
  content: Uint8Array | AsyncIterable<Uint8Array>,
  relativePath: string,
): Promise<void> {
  const temporaryDirectory = getTemporaryDirectory(config);
  const temporaryPath = path.join(temporaryDirectory, randomUUID());
  await mkdir(temporaryDirectory, { recursive: true });
  try {
    await writeFile(temporaryPath, content);
    await moveIntoStorage(config, temporaryPath, relativePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
