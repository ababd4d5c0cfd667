import { access, constants, mkdir } from 'node:fs/promises';
import type { Config } from '../config.ts';
import { getTemporaryDirectory } from '../storage/files.ts';
import { getErrorMessage, SetupError } from './setup-error.ts';

/** Creates MEDIA_DIRECTORY if it is missing, and checks that uploads can be written to it. */
export async function prepareMediaDirectory(config: Config): Promise<void> {
  try {
    for (const directory of [config.mediaDirectory, getTemporaryDirectory(config)]) {
      await mkdir(directory, { recursive: true });
      await access(directory, constants.W_OK);
    }
  } catch (error) {
    throw new SetupError(`MEDIA_DIRECTORY is not a writable directory: ${getErrorMessage(error)}`);
  }
}
