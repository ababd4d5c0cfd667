export const DAY_MS = 24 * 60 * 60 * 1000;

const displayDateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

// Constructing an Intl.DateTimeFormat is far slower than formatting with it.
const isoDateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the current date in `timeZone` as YYYY-MM-DD. */
export function getToday(timeZone: string): string {
  // The Swedish locale's date format is ISO 8601.
  const format =
    isoDateFormatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  isoDateFormatsByTimeZone.set(timeZone, format);
  return format.format(new Date());
}

/** Returns the UTC date of `time`, in epoch milliseconds, as YYYY-MM-DD. */
export function getUtcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** Adds `dayCount` calendar days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Formats a YYYY-MM-DD date for users, such as "19 Jan 2027". */
export function formatDate(date: string): string {
  return displayDateFormat.format(new Date(date));
}

/** Keeps a phone whose clock runs ahead from dating a record in the future. */
export function capAtCurrentTime(timestamp: string): string {
  return new Date(Math.min(Date.parse(timestamp), Date.now())).toISOString();
}
