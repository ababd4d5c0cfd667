import type { CapturedFile, MediaAdapter } from '../../src/platform/mediaAdapter';
import type { MediaKind } from '../../src/types/api';
import { getPhotoResize, PHOTO_QUALITY } from '../../src/utils/media';
import { readBlob } from './browserFileStore';
import { isPermissionGranted } from './browserPermissions';
import { BrowserVideoCamera } from './BrowserVideoCamera';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function openFileChooser(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept, multiple });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** Returns null if this browser lacks the video's codec. */
function readDurationSeconds(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

async function chooseFiles(kind: MediaKind, maxCount: number): Promise<CapturedFile[]> {
  const files = await openFileChooser(kind === 'photo' ? 'image/*' : 'video/*', maxCount > 1);
  return Promise.all(
    files.slice(0, maxCount).map(async (file) => {
      const uri = URL.createObjectURL(file);
      const durationSeconds = kind === 'video' ? await readDurationSeconds(uri) : null;
      return { uri, kind, durationSeconds };
    }),
  );
}

async function encodePhoto(uri: string): Promise<string> {
  const original = await createImageBitmap(await fetchBlob(uri));
  const resize = getPhotoResize(original);
  const bitmap = await createImageBitmap(original, {
    resizeWidth: resize?.width,
    resizeHeight: resize?.height,
  });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return URL.createObjectURL(photo);
}

/** The browser's file chooser stands in for both the photo camera and the library. */
export const browserMediaAdapter: MediaAdapter = {
  requestCameraPermission: async () => isPermissionGranted('camera'),
  requestMicrophonePermission: async () => isPermissionGranted('microphone'),
  takePhoto: () => chooseFiles('photo', 1),
  pickFromLibrary: chooseFiles,
  recoverInterruptedCapture: async () => [],
  encodePhoto,
  getFileSize: async (uri) => (await fetchBlob(uri)).size,
  appendFilePart: async (form, { id, filePath }) =>
    form.append('file', await readBlob(filePath), id),
  VideoCamera: BrowserVideoCamera,
  VideoPlayer: BrowserVideoPlayer,
};
