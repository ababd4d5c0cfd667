import type { Page } from '../types/api';
import { requestJson } from './apiClient';

const MAX_PAGE_SIZE = 200;

/** Downloads every page of a small list, such as a catalogue that is kept for offline use. */
export async function fetchAllPages<Item>(url: string, query: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { ...query, cursor, limit: MAX_PAGE_SIZE };
    const page = await requestJson<Page<Item>>({ url, params });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
