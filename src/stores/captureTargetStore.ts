import type { CaptureRequest } from '../types/media';
import { createDraftStore } from './createDraftStore';

/** Where the result of the open camera or library belongs. */
type CaptureTarget = { recordKey: string; request: CaptureRequest };

// Only one picker can be open, so each target replaces the previous one.
const TARGET_ID = 'current';

// Persisted, because Android may destroy the activity while the picker is open.
const useCaptureTargetStore = createDraftStore<CaptureTarget>('captureTarget');

export function saveCaptureTarget(target: CaptureTarget): Promise<void> {
  return useCaptureTargetStore.getState().saveDraft(TARGET_ID, target);
}

/** Never rejects: a leftover target is harmless, and the captured files must still be processed. */
export function clearCaptureTarget(): Promise<void> {
  return useCaptureTargetStore.getState().deleteDraft(TARGET_ID).catch(console.warn);
}

export function useCaptureTarget(): { target: CaptureTarget | undefined; isLoaded: boolean } {
  const { drafts, isLoaded } = useCaptureTargetStore();
  return { target: drafts[0]?.content, isLoaded };
}
