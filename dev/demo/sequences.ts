import moment from 'moment';

/** Returns `items[index]`, wrapping around at the end. */
export function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no element for index ${index}`);
  return item;
}

/** Returns the local YYYY-MM-DD date `dayCount` days from today. */
export function getDateFromToday(dayCount: number): string {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}
