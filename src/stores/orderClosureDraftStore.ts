import type { OrderClosure } from '../types/api';
import { createDraftStore } from './createDraftStore';

/** Keyed by order id. */
export const useOrderClosureDraftStore = createDraftStore<OrderClosure>('orderClosure');
