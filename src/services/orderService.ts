import type { ApiQuery, NewServiceOrder, OrderClosure, Page, ServiceOrder } from '../types/api';
import { buildPath, requestJson } from './apiClient';

export function fetchOrders(query: ApiQuery<'listOrders'>): Promise<Page<ServiceOrder>> {
  return requestJson({ url: '/service-orders', params: query });
}

export function fetchOrder(id: string): Promise<ServiceOrder> {
  return requestJson({ url: buildPath`/service-orders/${id}` });
}

export function openOrder(order: NewServiceOrder): Promise<ServiceOrder> {
  return requestJson({ method: 'post', url: '/service-orders', data: order });
}

export function startOrder(id: string): Promise<ServiceOrder> {
  return requestJson({ method: 'post', url: buildPath`/service-orders/${id}/start` });
}

export function closeOrder(id: string, closure: OrderClosure): Promise<ServiceOrder> {
  const url = buildPath`/service-orders/${id}/close`;
  return requestJson({ method: 'post', url, data: closure });
}
