import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { nativeMediaAdapter as media } from '../../src/platform/native/nativeMediaAdapter';

const mockRecordAsync = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: ({ ref }) => {
    ref.current = { recordAsync: mockRecordAsync };
    return null;
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///current-container' },
  File: jest.fn((...segments) => ({ uri: segments.join('/') })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

beforeEach(() => jest.clearAllMocks());

describe('picking', () => {
  function mockLibrary(assets) {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  }

  it('returns no file when the camera is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await media.takePhoto()).toEqual([]);
  });

  it('does not open the library with the unlimited selectionLimit 0', async () => {
    await media.pickFromLibrary('photo', 0);

    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('drops the picks beyond the limit', async () => {
    mockLibrary([{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }]);

    expect(await media.pickFromLibrary('photo', 2)).toMatchObject([{ uri: 'a' }, { uri: 'b' }]);
  });

  it("converts a video's duration from milliseconds", async () => {
    mockLibrary([{ uri: 'a', type: null, duration: 12_500 }]);

    expect(await media.pickFromLibrary('video', 1)).toEqual([
      { uri: 'a', kind: 'video', durationSeconds: 12.5 },
    ]);
  });

  it.each([
    [{ canceled: false, assets: [{ uri: 'a', type: 'image' }] }, [{ uri: 'a', kind: 'photo' }]],
    [null, []],
  ])('recovers the pending result %j', async (pendingResult, expectedFiles) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await media.recoverInterruptedCapture()).toMatchObject(expectedFiles);
  });

  it('rejects if the pending result is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_IO', message: 'No space' });

    await expect(media.recoverInterruptedCapture()).rejects.toThrow('ERR_IO');
  });
});

describe('encoding a photo', () => {
  function mockManipulator(width, height) {
    const buildImage = (uri) => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri })),
    });
    const [original, resized] = [buildImage('original.jpg'), buildImage('resized.jpg')];
    const context = {
      renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
      resize: jest.fn(() => context),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, original, resized };
  }

  it.each([
    [4032, 3024, { width: 1600 }],
    [3024, 4032, { height: 1600 }],
  ])('resizes only the longer side of %i × %i', async (width, height, expectedResize) => {
    const { context } = mockManipulator(width, height);

    expect(await media.encodePhoto('photo.jpg')).toBe('resized.jpg');
    expect(context.resize).toHaveBeenCalledWith(expectedResize);
  });

  it('converts a small HEIC to JPEG without enlarging it', async () => {
    const { original } = mockManipulator(1600, 900);

    await media.encodePhoto('photo.heic');

    expect(original.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('releases the bitmaps when saving fails', async () => {
    const sharedObjects = mockManipulator(4032, 3024);
    sharedObjects.resized.saveAsync.mockRejectedValue(new Error('No space'));

    await expect(media.encodePhoto('photo.jpg')).rejects.toThrow('No space');

    for (const { release } of Object.values(sharedObjects)) expect(release).toHaveBeenCalled();
  });
});

it('builds an upload part with a type and the current document directory', async () => {
  const form = new NativeFormData();

  await media.appendFilePart(form, {
    id: '1',
    filePath: 'attachments/1.jpg',
    mediaType: 'image/jpeg',
  });

  expect(form.getParts()).toMatchObject([
    {
      fieldName: 'file',
      uri: 'file:///current-container/attachments/1.jpg',
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});

it('records within both limits, with the codec that makes iOS apply the bitrate', async () => {
  const cameraRef = createRef();
  mockRecordAsync.mockResolvedValue({ uri: 'recording.mov' });
  render(<media.VideoCamera ref={cameraRef} />);

  await cameraRef.current.recordVideo();

  expect(mockRecordAsync).toHaveBeenCalledWith({
    maxDuration: 60,
    maxFileSize: 50 * 1024 * 1024,
    codec: 'avc1',
  });
});

it("reports the player's error status", () => {
  const addListener = jest.fn(() => ({ remove: jest.fn() }));
  const onError = jest.fn();
  useVideoPlayer.mockReturnValue({ addListener });
  render(<media.VideoPlayer source={{ uri: 'video.mp4' }} onError={onError} />);
  const [, handleStatusChange] = addListener.mock.calls[0];

  handleStatusChange({ status: 'error' });

  expect(onError).toHaveBeenCalled();
});
