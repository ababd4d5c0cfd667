import { createDraftStore } from './createDraftStore';

/** Keyed by alert id. */
export const useAcknowledgementDraftStore = createDraftStore<{ note: string }>('acknowledgement');
