import type { Acknowledgement, Alert, AlertCounts, ApiQuery, Page } from '../types/api';
import { buildPath, requestJson } from './apiClient';

export function fetchAlerts(query: ApiQuery<'listAlerts'>): Promise<Page<Alert>> {
  return requestJson({ url: '/alerts', params: query });
}

export function fetchAlert(id: string): Promise<Alert> {
  return requestJson({ url: buildPath`/alerts/${id}` });
}

export function fetchAlertCounts(query: ApiQuery<'countAlerts'>): Promise<AlertCounts> {
  return requestJson({ url: '/alerts/counts', params: query });
}

export function acknowledgeAlert(id: string, acknowledgement: Acknowledgement): Promise<Alert> {
  const url = buildPath`/alerts/${id}/acknowledge`;
  return requestJson({ method: 'post', url, data: acknowledgement });
}
