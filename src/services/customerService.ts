import type { ApiQuery, CustomerOverview, FollowUp, NewFollowUp, Page } from '../types/api';
import { buildPath, requestJson } from './apiClient';
import { fetchMergedPage } from './pagination';

// An administrator may read every customer, which is too many to download at each sign-in.
const MAX_INDEXED_CUSTOMER_COUNT = 1000;

export function fetchCustomers(query: ApiQuery<'listCustomers'>): Promise<Page<CustomerOverview>> {
  return requestJson({ url: '/customers', params: query });
}

export function fetchCustomerIndex(): Promise<Page<CustomerOverview>> {
  return fetchMergedPage('/customers', MAX_INDEXED_CUSTOMER_COUNT);
}

export function fetchCustomer(id: string): Promise<CustomerOverview> {
  return requestJson({ url: buildPath`/customers/${id}` });
}

export function setFavourite(id: string, isFavourite: boolean): Promise<void> {
  const url = buildPath`/customers/${id}/favourite`;
  return requestJson({ method: isFavourite ? 'put' : 'delete', url });
}

export function fetchFollowUps(
  customerId: string,
  query: ApiQuery<'listFollowUps'>,
): Promise<Page<FollowUp>> {
  return requestJson({ url: buildPath`/customers/${customerId}/follow-ups`, params: query });
}

export function createFollowUp(customerId: string, followUp: NewFollowUp): Promise<FollowUp> {
  const url = buildPath`/customers/${customerId}/follow-ups`;
  return requestJson({ method: 'post', url, data: followUp });
}
