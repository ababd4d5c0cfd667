import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '../../utils/media';
import type { VideoCameraProps } from '../mediaAdapter';

// 60 s at this rate is 30 MB, which leaves room for audio and for encoders that overshoot.
const VIDEO_BITS_PER_SECOND = 4_000_000;

export function NativeVideoCamera({
  ref,
  isMuted,
  isTorchOn,
  onReady,
  onError,
}: VideoCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    recordVideo: async () => {
      const recording = await cameraRef.current?.recordAsync({
        maxDuration: MAX_VIDEO_SECONDS,
        maxFileSize: MAX_VIDEO_BYTES,
        // iOS ignores videoBitrate unless a codec is named.
        codec: 'avc1',
      });
      if (!recording) throw new Error('recordAsync returned no file');
      return recording.uri;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing="back"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      mute={isMuted}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
