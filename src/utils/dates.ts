import moment from 'moment';

/** An ISO 8601 timestamp, a YYYY-MM-DD date or epoch milliseconds. Formatted in local time. */
type TimeValue = string | number | Date;

export function formatIsoDate(time: TimeValue): string {
  return moment(time).format('YYYY-MM-DD');
}

/** Returns the phone's date as YYYY-MM-DD. */
export function getToday(): string {
  return formatIsoDate(Date.now());
}

/** Counts calendar days between two YYYY-MM-DD dates; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** "19 Jan 2027" */
export function formatDate(time: TimeValue): string {
  return moment(time).format('D MMM YYYY');
}

/** "09:41" */
export function formatTime(time: TimeValue): string {
  return moment(time).format('HH:mm');
}

/** "Today 09:38", "Yesterday 17:02", "6 Jan 08:15" or "6 Dec 2026 08:15" */
export function formatDateTime(time: TimeValue): string {
  const localTime = moment(time);
  const dayCount = countDaysBetween(formatIsoDate(time), getToday());
  if (dayCount === 0) return localTime.format('[Today] HH:mm');
  if (dayCount === 1) return localTime.format('[Yesterday] HH:mm');
  return localTime.format(localTime.isSame(moment(), 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

/** "08:52" for today, otherwise "6 Jan 08:52" */
export function formatShortDateTime(time: TimeValue): string {
  return moment(time).format(formatIsoDate(time) === getToday() ? 'HH:mm' : 'D MMM HH:mm');
}

/** "just now", "2 min ago", "3 h ago" or "4 d ago" */
export function formatAge(time: TimeValue, now: number): string {
  const age = moment.duration(moment(now).diff(time));
  if (age.asMinutes() < 1) return 'just now';
  if (age.asHours() < 1) return `${age.minutes()} min ago`;
  if (age.asDays() < 1) return `${age.hours()} h ago`;
  return `${Math.floor(age.asDays())} d ago`;
}
