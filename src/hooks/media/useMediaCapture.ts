import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext';
import type { CapturedFile } from '../../platform/mediaAdapter';
import {
  clearCaptureTarget,
  saveCaptureTarget,
  useCaptureTarget,
} from '../../stores/captureTargetStore';
import { createAttachment, deleteAttachmentFiles } from '../../sync/queue/attachmentFiles';
import type { Attachment, CaptureRequest } from '../../types/media';
import { findVideoError } from '../../utils/media';

const MODAL_DISMISSAL_MS = 400;

type CaptureStep = { request: CaptureRequest } & (
  | { name: 'choosing'; errorMessage?: string }
  | { name: 'cameraDenied' }
  | { name: 'recording'; isMuted: boolean }
);

type Options = {
  /** Identifies the record across restarts, so that an interrupted capture returns to it. */
  recordKey: string;
  /** Called for each file in turn. It owns the file once it resolves. */
  onCapture: (attachment: Attachment, slot: string) => unknown;
};

export type MediaCapture = {
  /** Null while the sheet is closed. */
  step: CaptureStep | null;
  /** The slot whose files are being captured, encoded or stored. */
  busySlot: string | null;
  openSourceSheet: (request: CaptureRequest) => void;
  openCamera: (request: CaptureRequest) => void;
  openLibrary: (request: CaptureRequest) => void;
  finishRecording: (request: CaptureRequest, file: CapturedFile) => void;
  closeSheet: () => void;
};

/** iOS cannot present a picker while a modal is closing, and an unmounted modal reports no event. */
function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
}

/** Takes or picks photos and videos and stores them on the phone. Render it with MediaCaptureSheet. */
export function useMediaCapture({ recordKey, onCapture }: Options): MediaCapture {
  const platform = usePlatform();
  const { media, files } = platform;
  const [step, setStep] = useState<CaptureStep | null>(null);
  const [runningRequests, setRunningRequests] = useState<CaptureRequest[]>([]);
  const { target, isLoaded: isTargetLoaded } = useCaptureTarget();

  /** Returns why `file` is refused, or null if it was added. */
  async function addFile(file: CapturedFile, slot: string): Promise<string | null> {
    if (file.kind === 'video') {
      const videoError = findVideoError(file.durationSeconds, await media.getFileSize(file.uri));
      if (videoError) return videoError;
    }
    const attachment = await createAttachment(platform, file);
    try {
      await onCapture(attachment, slot);
      return null;
    } catch (error) {
      await deleteAttachmentFiles(files, [attachment]);
      throw error;
    }
  }

  async function addFiles(
    request: CaptureRequest,
    capturedFiles: CapturedFile[],
  ): Promise<CaptureStep | null> {
    const failureMessage = `A ${request.kind} couldn't be saved. Check that this phone has free storage, or choose another.`;
    let errorMessage: string | null = null;
    // One at a time, because a decoded photo takes up to 200 MB. A failure spares the other files.
    for (const file of capturedFiles) {
      const fileError = await addFile(file, request.slot).catch(() => failureMessage);
      errorMessage ??= fileError;
    }
    return errorMessage ? { name: 'choosing', request, errorMessage } : null;
  }

  async function runPicker(
    request: CaptureRequest,
    launchPicker: () => Promise<CapturedFile[]>,
  ): Promise<CaptureStep | null> {
    await saveCaptureTarget({ recordKey, request });
    return addFiles(request, await launchPicker().finally(() => void clearCaptureTarget()));
  }

  async function runCamera(request: CaptureRequest): Promise<CaptureStep | null> {
    if (!(await media.requestCameraPermission())) return { name: 'cameraDenied', request };
    if (request.kind === 'photo') return runPicker(request, media.takePhoto);
    return { name: 'recording', request, isMuted: !(await media.requestMicrophonePermission()) };
  }

  function runLibrary(request: CaptureRequest): Promise<CaptureStep | null> {
    return runPicker(request, () => media.pickFromLibrary(request.kind, request.maxCount));
  }

  /** Closes the current step, runs `task` with the slot marked busy, and shows the step it returns. */
  async function runTask(
    request: CaptureRequest,
    task: () => Promise<CaptureStep | null>,
  ): Promise<void> {
    setStep(null);
    setRunningRequests((requests) => [...requests, request]);
    if (step !== null) await waitForModalDismissal();
    try {
      const nextStep = await task();
      // The user may have opened the sheet for another slot in the meantime.
      if (nextStep) setStep(nextStep);
    } catch {
      showFailure(request);
    }
    setRunningRequests((requests) => requests.filter((other) => other !== request));
  }

  function showFailure(request: CaptureRequest): void {
    setStep({
      name: 'choosing',
      request,
      errorMessage: `Couldn't get the ${request.kind}. Try again.`,
    });
  }

  const recoverInterruptedCapture = useEffectEvent(() => {
    if (target?.recordKey !== recordKey) return;
    const { request } = target;
    void clearCaptureTarget();
    media.recoverInterruptedCapture().then(
      (capturedFiles) => runTask(request, () => addFiles(request, capturedFiles)),
      () => showFailure(request),
    );
  });
  useEffect(() => {
    if (isTargetLoaded) recoverInterruptedCapture();
  }, [isTargetLoaded, recordKey]);

  return {
    step,
    busySlot: runningRequests.at(-1)?.slot ?? null,
    openSourceSheet: (request) => {
      Keyboard.dismiss();
      setStep({ name: 'choosing', request });
    },
    openCamera: (request) => void runTask(request, () => runCamera(request)),
    openLibrary: (request) => void runTask(request, () => runLibrary(request)),
    finishRecording: (request, file) => void runTask(request, () => addFiles(request, [file])),
    closeSheet: () => setStep(null),
  };
}
