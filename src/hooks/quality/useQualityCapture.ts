import { randomUUID } from 'expo-crypto';
import { useOfflineQueue } from '../../context/AccountContext';
import type { FileView } from '../../sync/qualityFileView';
import type { QualityStageName } from '../../types/api';
import type { Attachment, CaptureRequest } from '../../types/media';
import { type MediaCapture, useMediaCapture } from '../media/useMediaCapture';

const MAX_SELECTION_COUNT = 9;

export function buildCaptureRequest(stage: QualityStageName, component: string): CaptureRequest {
  return {
    kind: 'photo',
    slot: `${stage}:${component}`,
    maxCount: MAX_SELECTION_COUNT,
    title: component,
  };
}

/** Queues each captured photo for its component, in whichever stage of `file` that is. */
export function useQualityCapture({ qrCode, serialNo, stages }: FileView): MediaCapture {
  const queue = useOfflineQueue();

  function enqueuePhoto(attachment: Attachment, slot: string): Promise<void> {
    const target = stages
      .flatMap(({ stage, components }) => components.map((component) => ({ stage, component })))
      .find(({ stage, component }) => buildCaptureRequest(stage, component).slot === slot);
    if (!target) throw new Error(`The quality file of ${serialNo} has no slot ${slot}`);

    const id = randomUUID();
    const payload = { ...target, id, qrCode, serialNo };
    return queue.enqueue({ id, type: 'addQualityPhoto', payload, attachments: [attachment] });
  }

  return useMediaCapture({ recordKey: `qualityFile:${qrCode}`, onCapture: enqueuePhoto });
}
