import type { QueueEntry } from '../sync/queue/types';
import type { CustomerFilter, CustomerOverview } from '../types/api';
import { getToday } from './dates';
import { matchesPhoneSearch } from './phone';
import { containsAllWords } from './wordSearch';

export const CUSTOMER_FILTERS: Record<CustomerFilter, (customer: CustomerOverview) => boolean> = {
  favourites: ({ isFavourite }) => isFavourite,
  follow_up_due: ({ nextActionDate }) => nextActionDate !== null && nextActionDate <= getToday(),
};

export function matchesCustomerSearch(customer: CustomerOverview, searchText: string): boolean {
  return (
    containsAllWords([customer.companyName], searchText) ||
    matchesPhoneSearch(customer.contactPhone, searchText)
  );
}

/** Returns `customer` with the dates that it will have once `entries` are sent. */
export function applyUnsentFollowUps(
  customer: CustomerOverview,
  entries: QueueEntry<'createFollowUp'>[],
): CustomerOverview {
  let { lastFollowUpDate, nextActionDate } = customer;
  for (const { payload, rejection } of entries) {
    if (payload.customerId !== customer.id || rejection) continue;
    if (lastFollowUpDate !== null && payload.followUp.date < lastFollowUpDate) continue;
    lastFollowUpDate = payload.followUp.date;
    nextActionDate = payload.followUp.nextDate;
  }
  return { ...customer, lastFollowUpDate, nextActionDate };
}

/** True if `customer` has a follow-up due on the server, and none once `entries` are sent. */
export function isReminderCleared(
  customer: CustomerOverview,
  entries: QueueEntry<'createFollowUp'>[],
): boolean {
  const isDue = CUSTOMER_FILTERS.follow_up_due;
  return isDue(customer) && !isDue(applyUnsentFollowUps(customer, entries));
}
