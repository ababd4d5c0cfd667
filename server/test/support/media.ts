import { randomUUID } from 'node:crypto';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

/** Returns a sharp pipeline of random noise, so that no two photos are equal. */
export function createImage({ width = 64, height = 48 } = {}) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

export function buildPhoto(dimensions) {
  return createImage(dimensions).jpeg().toBuffer();
}

/** Returns a valid container with one undecodable frame per second. */
export async function buildVideo({
  durationSeconds = 3,
  frameBytes = 1000,
  format = new Mp4OutputFormat({ fastStart: 'in-memory' }),
} = {}) {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp9');
  const decoderConfig = { codec: 'vp09.00.10.08', codedWidth: 64, codedHeight: 48 };
  output.addVideoTrack(source);
  await output.start();
  for (let second = 0; second < durationSeconds; second += 1) {
    const packet = new EncodedPacket(new Uint8Array(frameBytes), 'key', second, 1);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Sends `content` under a file name and type that claim a JPEG. */
export function postMedia(client, content, id = randomUUID()) {
  return client.post('/media').field('id', id).attach('file', content, 'image.jpg');
}

/** Uploads a new photo and returns its path. */
export async function uploadPhoto(client) {
  return (await postMedia(client, await buildPhoto()).expect(201)).body.path;
}

/** Uploads a video and returns its path. */
export async function uploadVideo(client) {
  return (await postMedia(client, await buildVideo()).expect(201)).body.path;
}
