import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { CapturedFile, MediaAdapter, VideoCameraProps } from '../../src/platform/mediaAdapter';
import type { FakeFileStore } from './fakeFileStore';

export type FakeMediaAdapter = MediaAdapter & {
  isCameraGranted: boolean;
  isMicrophoneGranted: boolean;
  /** What the user picks in the library. Empty means that the user cancels. */
  librarySelection: CapturedFile[];
  /** What Android delivers after it destroyed the activity. */
  interruptedCapture: CapturedFile[];
  fileSizeBytes: number;
};

/** A test starts the camera by firing `ready` on the element with the test ID `video-camera`. */
function FakeVideoCamera({ ref, ...props }: VideoCameraProps): ReactElement {
  const finishRef = useRef<(uri: string) => void>(null);
  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise((resolve) => {
        finishRef.current = resolve;
      }),
    stopRecording: () => finishRef.current?.('file:///cache/recording.mov'),
  }));
  return <View testID="video-camera" {...props} />;
}

/** The camera returns a different photo each time, always named `image.jpg`. */
export function createFakeMediaAdapter(files: FakeFileStore): FakeMediaAdapter {
  let photoCount = 0;
  const adapter: FakeMediaAdapter = {
    isCameraGranted: true,
    isMicrophoneGranted: true,
    librarySelection: [],
    interruptedCapture: [],
    fileSizeBytes: 1_000_000,
    requestCameraPermission: async () => adapter.isCameraGranted,
    requestMicrophonePermission: async () => adapter.isMicrophoneGranted,
    takePhoto: async () => {
      photoCount += 1;
      return [
        { uri: `file:///cache/${photoCount}/image.jpg`, kind: 'photo', durationSeconds: null },
      ];
    },
    pickFromLibrary: async (_kind, maxCount) => adapter.librarySelection.slice(0, maxCount),
    recoverInterruptedCapture: async () => adapter.interruptedCapture.splice(0),
    encodePhoto: async (uri) => `${uri}#encoded`,
    getFileSize: async () => adapter.fileSizeBytes,
    appendFilePart: async (form, { filePath }) => {
      const content = files.contents.get(filePath);
      if (content === undefined) throw new Error(`File ${filePath} does not exist`);
      form.append('file', content);
    },
    VideoCamera: FakeVideoCamera,
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
  };
  return adapter;
}
