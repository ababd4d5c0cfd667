import type { UseMutationResult } from '@tanstack/react-query';
import { useCurrentUser } from '../../context/AccountContext';
import {
  closeOrder,
  fetchOrder,
  fetchOrders,
  openOrder,
  startOrder,
} from '../../services/orderService';
import type { ApiQuery, NewServiceOrder, OrderClosure, ServiceOrder } from '../../types/api';
import { matchesOrderQuery } from '../../utils/orders';
import { useListedRecord } from '../useListedRecord';
import { useCachedList, useOfflineMatches } from '../useOfflineMatches';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

const LIST_QUERY_KEY = ['orders', 'list'];

export function useOrders(query: ApiQuery<'listOrders'>): PagedResource<ServiceOrder> {
  const { q, ...filters } = query;
  const user = useCurrentUser();
  const list = usePagedResource({
    queryKey: [...LIST_QUERY_KEY, filters],
    searchText: q,
    fetchPage: (cursor) => fetchOrders({ ...query, cursor }),
  });
  return useOfflineMatches(list, {
    cachedList: useCachedList<ServiceOrder>([...LIST_QUERY_KEY, { deviceId: query.deviceId }]),
    searchText: q,
    isMatch: (order) => matchesOrderQuery(order, query, user),
  });
}

export function useOrder(orderId: string): Resource<ServiceOrder> {
  return useResource({
    queryKey: ['orders', 'detail', orderId],
    queryFn: () => fetchOrder(orderId),
    ...useListedRecord<ServiceOrder>(LIST_QUERY_KEY, orderId),
  });
}

export function useOpenOrder(): UseMutationResult<ServiceOrder, Error, NewServiceOrder> {
  return useServerMutation(openOrder);
}

export function useStartOrder(orderId: string): UseMutationResult<ServiceOrder, Error, void> {
  return useServerMutation(() => startOrder(orderId));
}

export function useCloseOrder(
  orderId: string,
): UseMutationResult<ServiceOrder, Error, OrderClosure> {
  return useServerMutation((closure: OrderClosure) => closeOrder(orderId, closure));
}
