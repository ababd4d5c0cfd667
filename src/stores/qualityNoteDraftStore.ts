import type { QualityNoteEdit, QualityStageName } from '../types/api';
import { createDraftStore } from './createDraftStore';

export type NoteDraft = Pick<QualityNoteEdit, 'note' | 'previousNote'>;

type StageNoteDraft = {
  draft: NoteDraft | undefined;
  isLoaded: boolean;
  saveDraft: (draft: NoteDraft) => Promise<void>;
  deleteDraft: () => Promise<void>;
};

const useNoteDraftStore = createDraftStore<NoteDraft>('qualityNote');

export function useNoteDraft(qrCode: string, stage: QualityStageName): StageNoteDraft {
  const { drafts, isLoaded, saveDraft, deleteDraft } = useNoteDraftStore();
  const draftId = `${stage}:${qrCode}`;
  return {
    draft: drafts.find(({ id }) => id === draftId)?.content,
    isLoaded,
    saveDraft: (draft) => saveDraft(draftId, draft),
    deleteDraft: () => deleteDraft(draftId),
  };
}
