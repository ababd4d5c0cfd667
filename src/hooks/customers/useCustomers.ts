import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { isRejection } from '../../services/apiError';
import { fetchCustomer, fetchCustomers, setFavourite } from '../../services/customerService';
import { customerIndexQuery } from '../../sync/reference/customerReference';
import type { CustomerFilter, CustomerOverview } from '../../types/api';
import {
  applyUnsentFollowUps,
  CUSTOMER_FILTERS,
  isReminderCleared,
  matchesCustomerSearch,
} from '../../utils/customers';
import { useQueueEntries } from '../queue/useQueue';
import { useListedRecord } from '../useListedRecord';
import { useOfflineMatches } from '../useOfflineMatches';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

const LIST_QUERY_KEY = ['customers', 'list'];

/** Searches on the server, and in the customer index while the server is unreachable. */
export function useCustomers(
  searchText: string,
  filter: CustomerFilter | undefined,
): PagedResource<CustomerOverview> {
  const entries = useQueueEntries('createFollowUp');
  const list = usePagedResource({
    queryKey: [...LIST_QUERY_KEY, { filter }],
    searchText,
    fetchPage: (cursor) => fetchCustomers({ q: searchText || undefined, filter, cursor }),
  });
  const customers = useOfflineMatches(list, {
    cachedList: useQuery(customerIndexQuery),
    searchText,
    isMatch: (customer) =>
      matchesCustomerSearch(customer, searchText) &&
      (filter === undefined || CUSTOMER_FILTERS[filter](customer)),
  });

  const data = customers.data
    ?.filter((customer) => filter !== 'follow_up_due' || !isReminderCleared(customer, entries))
    .map((customer) => applyUnsentFollowUps(customer, entries));
  return { ...customers, data };
}

/** Uses the customer index until the server answers, so that any customer opens without signal. */
export function useCustomer(customerId: string): Resource<CustomerOverview> {
  const entries = useQueueEntries('createFollowUp');
  const index = useQuery(customerIndexQuery);
  const customer = useResource({
    queryKey: ['customers', 'detail', customerId],
    queryFn: () => fetchCustomer(customerId),
    ...useListedRecord<CustomerOverview>(LIST_QUERY_KEY, customerId),
  });
  if (customer.data) return { ...customer, data: applyUnsentFollowUps(customer.data, entries) };

  const indexedCustomer = index.data?.items.find(({ id }) => id === customerId);
  if (!indexedCustomer || isRejection(customer.error)) return customer;
  return {
    ...customer,
    data: applyUnsentFollowUps(indexedCustomer, entries),
    staleSince: customer.error ? index.dataUpdatedAt : null,
  };
}

export function useSetFavourite(customerId: string): UseMutationResult<void, Error, boolean> {
  return useServerMutation((isFavourite: boolean) => setFavourite(customerId, isFavourite));
}
