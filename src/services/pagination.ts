import type { Page } from '../types/api';
import { requestJson } from './apiClient';

const MAX_PAGE_SIZE = 200;

/**
 * Downloads every page of a small list, and returns the first page with the items of all.
 * Its `nextCursor` is not null if the download stopped at `maxItemCount`.
 */
export async function fetchMergedPage<Result extends Page<unknown>>(
  url: string,
  maxItemCount = Infinity,
): Promise<Result> {
  const fetchPage = (cursor?: string): Promise<Result> =>
    requestJson({ url, params: { cursor, limit: MAX_PAGE_SIZE } });

  const mergedPage = await fetchPage();
  while (mergedPage.nextCursor && mergedPage.items.length < maxItemCount) {
    const { items, nextCursor } = await fetchPage(mergedPage.nextCursor);
    mergedPage.items.push(...items);
    mergedPage.nextCursor = nextCursor;
  }
  return mergedPage;
}

/** Downloads every item of a catalogue that is kept for offline use. */
export async function fetchAllPages<Item>(url: string): Promise<Item[]> {
  return (await fetchMergedPage<Page<Item>>(url)).items;
}
