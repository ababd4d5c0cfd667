import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { MediaKind } from '../../types/api';
import type { Attachment } from '../../types/media';
import { getPhotoResize, PHOTO_QUALITY } from '../../utils/media';
import type { CapturedFile, MediaAdapter } from '../mediaAdapter';
import { nativeFileStore } from './nativeFileStore';
import { NativeVideoCamera } from './NativeVideoCamera';
import { NativeVideoPlayer } from './NativeVideoPlayer';

function listCapturedFiles({ assets }: ImagePicker.ImagePickerResult): CapturedFile[] {
  return (assets ?? []).map(({ uri, type, duration: durationMs }) => ({
    uri,
    kind: type === 'video' ? 'video' : 'photo',
    durationSeconds: durationMs ? durationMs / 1000 : null,
  }));
}

async function pickFromLibrary(kind: MediaKind, maxCount: number): Promise<CapturedFile[]> {
  // A selectionLimit of 0 means unlimited.
  if (maxCount < 1) return [];

  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: kind === 'photo' ? 'images' : 'videos',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // iOS only. An original in 1080p exceeds the size limit long before 60 s.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  });
  // Android's fallback picker ignores selectionLimit, and may report no type.
  return listCapturedFiles(result)
    .slice(0, maxCount)
    .map((file) => ({ ...file, kind }));
}

async function recoverInterruptedCapture(): Promise<CapturedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return [];
  if ('code' in result) throw new Error(`Image picker error ${result.code}: ${result.message}`);
  return listCapturedFiles(result);
}

async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The decoded image is upright, whereas the picker may report a width and height of 0.
    original = await context.renderAsync();
    const resize = getPhotoResize(original);
    if (resize) resized = await context.resize(resize).renderAsync();

    const options = { format: SaveFormat.JPEG, compress: PHOTO_QUALITY };
    return (await (resized ?? original).saveAsync(options)).uri;
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

async function appendFilePart(form: FormData, attachment: Attachment): Promise<void> {
  const uri = await nativeFileStore.getUri(attachment.filePath);
  // React Native's FormData reads such an object from disk; the DOM's type only knows Blob.
  const part = { uri, name: attachment.id, type: attachment.mediaType } as unknown as Blob;
  form.append('file', part);
}

export const nativeMediaAdapter: MediaAdapter = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  requestMicrophonePermission: async () =>
    (await Camera.requestMicrophonePermissionsAsync()).granted,
  takePhoto: async () =>
    listCapturedFiles(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  pickFromLibrary,
  recoverInterruptedCapture,
  encodePhoto,
  // The picker's fileSize may be absent.
  getFileSize: (uri) => Promise.resolve(new File(uri).size),
  appendFilePart,
  VideoCamera: NativeVideoCamera,
  VideoPlayer: NativeVideoPlayer,
};
