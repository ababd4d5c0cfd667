import { getOrderingKey } from '../operations/registry';
import type { QueueEntry } from './types';

/** Returns the oldest entry of each ordering key, unless that entry is rejected. */
export function listSendableEntries(entries: QueueEntry[]): QueueEntry[] {
  const oldestEntriesByKey = new Map<string, QueueEntry>();
  for (const entry of entries) {
    const orderingKey = getOrderingKey(entry);
    if (!oldestEntriesByKey.has(orderingKey)) oldestEntriesByKey.set(orderingKey, entry);
  }
  return [...oldestEntriesByKey.values()].filter((entry) => entry.rejection === null);
}

/** True if `entry` waits behind a rejected entry with the same ordering key. */
export function isEntryBlocked(entry: QueueEntry, entries: QueueEntry[]): boolean {
  return entries.some(
    (other) =>
      other.rejection !== null &&
      other.sequenceNumber < entry.sequenceNumber &&
      getOrderingKey(other) === getOrderingKey(entry),
  );
}
