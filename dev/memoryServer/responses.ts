import type { Page } from '../../src/types/api';
import { foldText } from '../../src/utils/text';

/** Thrown by a handler to answer with problem details. */
export class ProblemResponse extends Error {
  readonly status: number;

  constructor(status: number, code: string) {
    super(code);
    this.status = status;
  }
}

export function requireRecord<Item>(record: Item | undefined, code = 'not_found'): Item {
  if (record === undefined) throw new ProblemResponse(404, code);
  return record;
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  return requireRecord(items.find((item) => item.id === id));
}

export function buildPage<Item>(
  items: Item[],
  { cursor = '0', limit = 50 }: { cursor?: string; limit?: number },
): Page<Item> {
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function matchesSearch(
  searchText: string | undefined,
  ...values: (string | null)[]
): boolean {
  return values.some((value) => foldText(value ?? '').includes(foldText(searchText ?? '')));
}

/** True if `record` has each of the defined values in `filter`. */
export function matchesFilter<Item extends Record<string, unknown>>(
  record: Item,
  filter: Partial<Item>,
): boolean {
  return Object.entries(filter).every(
    ([key, value]) => value === undefined || record[key] === value,
  );
}
