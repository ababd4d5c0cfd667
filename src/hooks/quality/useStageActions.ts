import { randomUUID } from 'expo-crypto';
import { useOfflineQueue } from '../../context/AccountContext';
import { reopenQualityStage } from '../../services/qualityService';
import { type NoteDraft, useNoteDraft } from '../../stores/qualityNoteDraftStore';
import type { QualityPayloads } from '../../sync/operations/qualityOperations';
import type { FileView, StageView } from '../../sync/qualityFileView';
import { useServerMutation } from '../useServerMutation';

type StageActions = {
  removePhoto: (photoId: string) => Promise<void>;
  saveNote: (draft: NoteDraft) => Promise<void>;
  completeStage: () => Promise<void>;
  reopenStage: () => Promise<void>;
};

export function useStageActions(
  file: FileView,
  { stage, note: shownNote }: StageView,
): StageActions {
  const queue = useOfflineQueue();
  const { draft, deleteDraft } = useNoteDraft(file.qrCode, stage);
  const directReopening = useServerMutation(reopenQualityStage);
  const target = { qrCode: file.qrCode, serialNo: file.serialNo, stage };
  const rejectedEntry = file.entries.find(
    ({ rejection, payload }) => rejection && 'stage' in payload && payload.stage === stage,
  );

  function buildTransition(): QualityPayloads['completeQualityStage' | 'reopenQualityStage'] {
    return { ...target, id: randomUUID(), occurredAt: new Date().toISOString() };
  }

  function removePhoto(photoId: string): Promise<void> {
    const id = randomUUID();
    return queue.enqueue({ id, type: 'removeQualityPhoto', payload: { ...target, id, photoId } });
  }

  async function saveNote(edit: NoteDraft): Promise<void> {
    const note = edit.note.trim();
    if (note !== shownNote && note !== edit.previousNote) {
      const { id, previousNote } =
        rejectedEntry?.type === 'editQualityNote'
          ? rejectedEntry.payload
          : { ...edit, id: randomUUID() };
      await queue.enqueue({
        id,
        type: 'editQualityNote',
        payload: { ...target, id, note, previousNote },
      });
    }
    await deleteDraft();
  }

  async function completeStage(): Promise<void> {
    // A completed stage is locked, so an unsaved note goes first.
    if (draft) await saveNote(draft);
    if (rejectedEntry?.type === 'completeQualityStage') await queue.discardEntry(rejectedEntry.id);
    const payload = buildTransition();
    await queue.enqueue({ id: payload.id, type: 'completeQualityStage', payload });
  }

  async function reopenStage(): Promise<void> {
    const payload = buildTransition();
    if (rejectedEntry?.rejection?.problem.code !== 'stage_locked') {
      return queue.enqueue({ id: payload.id, type: 'reopenQualityStage', payload });
    }
    // In the queue, the reopening would wait behind the entry that it has to unblock.
    await directReopening.mutateAsync(payload);
    await queue.retryEntry(rejectedEntry.id);
  }

  return { removePhoto, saveNote, completeStage, reopenStage };
}
