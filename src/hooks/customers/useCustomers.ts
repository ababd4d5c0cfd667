import type { UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchCustomer, fetchCustomers, setFavourite } from '../../services/customerService';
import type { QueueEntry } from '../../sync/queue/types';
import type { CustomerFilter, CustomerOverview } from '../../types/api';
import { useQueueEntries } from '../queue/useQueue';
import { useListedRecord } from '../useListedRecord';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

const LIST_QUERY_KEY = ['customers', 'list'];

/** Applies the user's unsent follow-ups, so that a handled reminder also disappears offline. */
function applyEntries(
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

export function useCustomers(
  searchText: string,
  filter: CustomerFilter | undefined,
): PagedResource<CustomerOverview> {
  const entries = useQueueEntries('createFollowUp');
  const customers = usePagedResource({
    queryKey: [...LIST_QUERY_KEY, { filter }],
    searchText,
    fetchPage: (cursor) => fetchCustomers({ q: searchText || undefined, filter, cursor }),
  });
  const data = useMemo(
    () => customers.data?.map((customer) => applyEntries(customer, entries)),
    [customers.data, entries],
  );
  return { ...customers, data };
}

export function useCustomer(customerId: string): Resource<CustomerOverview> {
  const entries = useQueueEntries('createFollowUp');
  const customer = useResource({
    queryKey: ['customers', 'detail', customerId],
    queryFn: () => fetchCustomer(customerId),
    ...useListedRecord<CustomerOverview>(LIST_QUERY_KEY, customerId),
  });
  return { ...customer, data: customer.data && applyEntries(customer.data, entries) };
}

export function useSetFavourite(customerId: string): UseMutationResult<void, Error, boolean> {
  return useServerMutation((isFavourite: boolean) => setFavourite(customerId, isFavourite));
}
