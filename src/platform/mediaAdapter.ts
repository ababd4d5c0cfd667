import type { ComponentType, Ref } from 'react';
import type { MediaKind } from '../types/api';
import type { Attachment } from '../types/media';

/** A result of the camera or the library. The system may delete the file at any time. */
export type CapturedFile = { uri: string; kind: MediaKind; durationSeconds: number | null };

export type MediaSource = { uri: string; headers?: Record<string, string> };

export type VideoCameraHandle = {
  /** Resolves with the file's URI after `stopRecording`, or at the duration or size limit. */
  recordVideo: () => Promise<string>;
  stopRecording: () => void;
};

export type VideoCameraProps = {
  ref: Ref<VideoCameraHandle>;
  isMuted: boolean;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export type VideoPlayerProps = { source: MediaSource; onError: () => void };

/** The functions that return captured files return none if the user cancels. */
export type MediaAdapter = {
  requestCameraPermission: () => Promise<boolean>;
  requestMicrophonePermission: () => Promise<boolean>;
  takePhoto: () => Promise<CapturedFile[]>;
  pickFromLibrary: (kind: MediaKind, maxCount: number) => Promise<CapturedFile[]>;
  /** Returns, once, the result that arrived after Android destroyed the app's activity. */
  recoverInterruptedCapture: () => Promise<CapturedFile[]>;
  /** Returns the URI of an upright JPEG copy of at most 1600 px. */
  encodePhoto: (uri: string) => Promise<string>;
  getFileSize: (uri: string) => Promise<number>;
  /** Adds the attachment's content to `form` as the part `file`. */
  appendFilePart: (form: FormData, attachment: Attachment) => Promise<void>;
  /** Fills its parent. */
  VideoCamera: ComponentType<VideoCameraProps>;
  /** Fills its parent and starts playing. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
