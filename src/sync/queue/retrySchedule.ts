const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;

export type RetrySchedule = {
  /** Returns the milliseconds until the entry may be sent; 0 if it may be sent now. */
  getDelay: (entryId: string) => number;
  recordFailure: (entryId: string) => void;
  clear: () => void;
};

/** Capped exponential backoff with jitter, per entry. */
export function createRetrySchedule(): RetrySchedule {
  const retries = new Map<string, { failureCount: number; dueAt: number }>();

  // performance.now() is used because a change of the phone's clock does not affect it.
  return {
    getDelay: (entryId) => Math.max(0, (retries.get(entryId)?.dueAt ?? 0) - performance.now()),
    recordFailure: (entryId) => {
      const failureCount = (retries.get(entryId)?.failureCount ?? 0) + 1;
      const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
      const delayMs = Math.round(maxDelayMs * (0.5 + Math.random() / 2));
      retries.set(entryId, { failureCount, dueAt: performance.now() + delayMs });
    },
    clear: () => retries.clear(),
  };
}
