import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { InvalidFileError } from './problems.ts';

type Rendition = { size: ResizeOptions; quality: number };

const PHOTO: Rendition = {
  size: { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true },
  quality: 85,
};
const THUMBNAIL: Rendition = { size: { width: 320, height: 320 }, quality: 80 };
const MAX_INPUT_PIXEL_COUNT = 52_000_000;

// sharp runs on libuv's four threads, which file I/O and password hashing also need.
const limitConcurrency = pLimit(2);

// No upload is decoded twice, so the cache would only hold memory and deleted files.
sharp.cache(false);

type EncodedPhoto = { photo: Buffer; thumbnail: Buffer };

function throwCorruptPhoto(): never {
  throw new InvalidFileError('corrupt_media', 'The photo is truncated or cannot be decoded');
}

async function assertPixelCount(filePath: string): Promise<void> {
  const { width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptPhoto);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    const message = `The photo has ${width}x${height} pixels; the limit is ${MAX_INPUT_PIXEL_COUNT}`;
    throw new InvalidFileError('photo_too_large', message);
  }
}

function encodeRendition(filePath: string, { size, quality }: Rendition): Promise<Buffer> {
  return limitConcurrency(() =>
    // The default, 'warning', refuses intact JPEGs with harmless deviations from the standard.
    sharp(filePath, { autoOrient: true, failOn: 'error' })
      .resize(size)
      .flatten({ background: 'white' })
      // Optimized Huffman tables nearly double the time, and save a photo a few percent.
      .jpeg({ quality, optimiseCoding: false })
      .toBuffer()
      .catch(throwCorruptPhoto),
  );
}

/** Re-encodes a photo as an upright JPEG. sharp omits all metadata, including the location. */
export async function encodePhoto(filePath: string): Promise<EncodedPhoto> {
  await assertPixelCount(filePath);
  const [photo, thumbnail] = await Promise.all([
    encodeRendition(filePath, PHOTO),
    encodeRendition(filePath, THUMBNAIL),
  ]);
  return { photo, thumbnail };
}
