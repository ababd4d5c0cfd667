import pLimit from 'p-limit';
import sharp from 'sharp';
import { InvalidFileError } from './problems.ts';

const MAX_SIDE_PIXELS = 1600;
const THUMBNAIL_SIDE_PIXELS = 320;
const MAX_INPUT_PIXEL_COUNT = 52_000_000;
const JPEG_QUALITY = 85;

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

/** Re-encodes a photo as an upright JPEG. sharp omits all metadata, including the location. */
export function encodePhoto(filePath: string): Promise<EncodedPhoto> {
  return limitConcurrency(async () => {
    await assertPixelCount(filePath);
    // The default, 'warning', refuses intact JPEGs with harmless deviations from the standard.
    const photo = await sharp(filePath, { autoOrient: true, failOn: 'error' })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(throwCorruptPhoto);
    const thumbnail = await sharp(photo)
      .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS)
      .toBuffer();
    return { photo, thumbnail };
  });
}
