import type { UseMutationResult } from '@tanstack/react-query';
import {
  closeOrder,
  fetchOrder,
  fetchOrders,
  openOrder,
  startOrder,
} from '../../services/orderService';
import type { ApiQuery, NewServiceOrder, OrderClosure, ServiceOrder } from '../../types/api';
import { useListedRecord } from '../useListedRecord';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

const LIST_QUERY_KEY = ['orders', 'list'];

export function useOrders({ q, ...filters }: ApiQuery<'listOrders'>): PagedResource<ServiceOrder> {
  return usePagedResource({
    queryKey: [...LIST_QUERY_KEY, filters],
    searchText: q,
    fetchPage: (cursor) => fetchOrders({ ...filters, q, cursor }),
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
