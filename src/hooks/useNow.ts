import { useEffect, useState } from 'react';
import { formatIsoDate } from '../utils/dates';

/** Returns the current time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Returns the phone's date as YYYY-MM-DD. */
export function useToday(): string {
  return formatIsoDate(useNow());
}
