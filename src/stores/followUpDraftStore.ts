import { createDraftStore } from './createDraftStore';

/** `nextDate` is '' if there is no next action. */
export type FollowUpValues = { note: string; date: string; nextDate: string };

/** Keyed by customer id, or by follow-up id while a rejected follow-up is edited. */
export const useFollowUpDraftStore = createDraftStore<FollowUpValues>('followUp');
