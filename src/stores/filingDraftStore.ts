import type { NewFiling } from '../types/api';
import { createDraftStore } from './createDraftStore';

/** A user has one filing draft. */
export const FILING_DRAFT_ID = 'new';

/** The content includes the filing's id, so that a retry after a restart is not a second filing. */
export const useFilingDraftStore = createDraftStore<NewFiling>('filing');
