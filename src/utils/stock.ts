import type { StockCategory, StockItem, StockQuantities } from '../types/api';
import type { Presentation } from '../types/presentation';
import { formatDate, formatIsoDate, formatTime, getToday } from './dates';
import { appendCount } from './numbers';
import type { Option } from './options';
import { foldText, joinDetails } from './text';

export const STOCK_CHANNELS: Option<keyof StockQuantities>[] = [
  { value: 'direct', label: 'Direct' },
  { value: 'distributor', label: 'Distributor' },
  { value: 'public', label: 'Public' },
];

const POST_TREATMENT_CATEGORIES: (Presentation & { category: StockCategory })[] = [
  { category: 'tank', label: 'Air tanks', icon: 'server', tone: 'info' },
  { category: 'dryer', label: 'Dryers', icon: 'snow', tone: 'teal' },
  { category: 'filter', label: 'Filters', icon: 'funnel', tone: 'orange' },
  { category: 'drain', label: 'Electronic drains', icon: 'water', tone: 'violet' },
];

export type StockGroup = Presentation & { category: StockCategory; items: StockItem[] };

/** Groups post-treatment items by category, without the categories that have none. */
export function groupByCategory(items: StockItem[]): StockGroup[] {
  return POST_TREATMENT_CATEGORIES.map((group) => ({
    ...group,
    items: items.filter((item) => item.category === group.category),
  })).filter((group) => group.items.length > 0);
}

export function sumChannels(quantities: StockQuantities): number {
  return quantities.direct + quantities.distributor + quantities.public;
}

function foldModel(model: string): string {
  return foldText(model).replace(/[ -]/g, '');
}

/** Ignores case, spaces and hyphens, so that "pm75" matches "PM-75". */
export function filterByModel(items: StockItem[], searchText: string): StockItem[] {
  return items.filter((item) => foldModel(item.model).includes(foldModel(searchText)));
}

/** "Direct 4 · Distributor 9 · Public 0" */
export function describeChannels(quantities: StockQuantities): string {
  return joinDetails(
    ...STOCK_CHANNELS.map(({ label, value }) => appendCount(label, quantities[value])),
  );
}

/** "Updated today at 07:00" or "Updated 6 Jan 2027 at 07:00" */
export function describeLoadTime(loadedAt: string): string {
  const day = formatIsoDate(loadedAt) === getToday() ? 'today' : formatDate(loadedAt);
  return `Updated ${day} at ${formatTime(loadedAt)}`;
}
