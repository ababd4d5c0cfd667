import type { ApiQuery, Commissioning, CommissioningOption, Device, Page } from '../types/api';
import { buildPath, requestJson } from './apiClient';

export type OptionKind = 'customers' | 'engineers';

export function fetchCommissioningOptions(
  kind: OptionKind,
  query: ApiQuery<'listCommissioningCustomers' | 'listCommissioningEngineers'>,
): Promise<Page<CommissioningOption>> {
  return requestJson({ url: buildPath`/commissioning/${kind}`, params: query });
}

export function commissionDevice(id: string, commissioning: Commissioning): Promise<Device> {
  const url = buildPath`/devices/${id}/commissioning`;
  return requestJson({ method: 'put', url, data: commissioning });
}
