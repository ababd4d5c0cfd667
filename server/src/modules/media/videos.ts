import { type FileHandle, open } from 'node:fs/promises';
import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';
import type { UploadedFile } from '../../http/request-bodies.ts';
import { InvalidFileError } from './problems.ts';

const MAX_DURATION_SECONDS = 60;
// A recording that is stopped at the limit runs a few frames longer.
const DURATION_TOLERANCE_SECONDS = 1;
const READ_CACHE_BYTES = 1024 * 1024;

const BOX_HEADER_BYTES = 8;
const MAX_BOX_COUNT = 10_000;
const REQUIRED_BOX_TYPES = ['moov', 'moof', 'mdat'];

async function readBoxHeader(
  handle: FileHandle,
  offset: number,
): Promise<{ type: string; size: number }> {
  const { buffer } = await handle.read({ buffer: Buffer.alloc(16), position: offset });
  const size = buffer.readUInt32BE(0);
  // ISO/IEC 14496-12: a size of 1 means that a 64-bit size follows the type.
  return {
    type: buffer.toString('latin1', 4, BOX_HEADER_BYTES),
    size: size === 1 ? Number(buffer.readBigUInt64BE(BOX_HEADER_BYTES)) : size,
  };
}

/** mediabunny reads a truncated file as a shorter video, so the declared sizes are checked here. */
async function hasCompleteBoxes(file: UploadedFile): Promise<boolean> {
  const handle = await open(file.path);
  try {
    let offset = 0;
    for (let boxCount = 0; boxCount < MAX_BOX_COUNT; boxCount += 1) {
      const { type, size } = await readBoxHeader(handle, offset);
      // The end of the file, a box that extends to the end, or padding.
      if (size < BOX_HEADER_BYTES) return true;

      offset += size;
      // Some cameras append a trailer that is not a box.
      if (offset > file.size) return !REQUIRED_BOX_TYPES.includes(type);
    }
    return false;
  } finally {
    await handle.close();
  }
}

/** Returns 0 if the file has no readable video track. */
async function readDurationSeconds(file: UploadedFile): Promise<number> {
  const source = new FilePathSource(file.path, { maxCacheSize: READ_CACHE_BYTES });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    return (await input.getPrimaryVideoTrack()) ? await input.computeDuration() : 0;
  } catch (error) {
    // A failed system call is not the client's fault.
    if (error instanceof Error && 'syscall' in error) throw error;
    return 0;
  } finally {
    input.dispose();
  }
}

/** Returns the duration in seconds of a complete video that is within the limit. */
export async function validateVideo(file: UploadedFile): Promise<number> {
  const durationSeconds = (await hasCompleteBoxes(file)) ? await readDurationSeconds(file) : 0;
  if (!(durationSeconds > 0)) {
    throw new InvalidFileError('corrupt_media', 'The video is truncated or has no video track');
  }
  if (durationSeconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) {
    const message = `The video lasts ${Math.round(durationSeconds)} s; the limit is ${MAX_DURATION_SECONDS} s`;
    throw new InvalidFileError('video_too_long', message);
  }
  return durationSeconds;
}
