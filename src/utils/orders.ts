import type { ApiQuery, CurrentUser, OrderStatus, ServiceOrder } from '../types/api';
import type { Presentation } from '../types/presentation';
import { matchesPhoneSearch } from './phone';
import { containsAllWords } from './wordSearch';

export const ORDER_STATUSES: Record<OrderStatus, Presentation> = {
  open: { label: 'Open', icon: 'radio-button-on', tone: 'warning' },
  in_progress: { label: 'In progress', icon: 'play-circle', tone: 'info' },
  closed: { label: 'Closed', icon: 'checkmark-circle', tone: 'success' },
};

function matchesOrderSearch(order: ServiceOrder, searchText: string): boolean {
  return (
    containsAllWords([order.orderNo, order.serialNo, order.companyName ?? ''], searchText) ||
    matchesPhoneSearch(order.contactPhone, searchText)
  );
}

/** An order belongs to its engineer, or to the user who opened it until it has one. */
function isOwnOrder({ engineerId, openedBy }: ServiceOrder, user: CurrentUser): boolean {
  return (engineerId ?? openedBy) === user.id;
}

export function matchesOrderQuery(
  order: ServiceOrder,
  { q = '', status, filter }: ApiQuery<'listOrders'>,
  user: CurrentUser,
): boolean {
  return (
    matchesOrderSearch(order, q) &&
    (status === undefined || order.status === status) &&
    (filter !== 'mine' || isOwnOrder(order, user))
  );
}
