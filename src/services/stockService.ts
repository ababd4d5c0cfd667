import type { Stock } from '../types/api';
import { requestJson } from './apiClient';

export function fetchMachineStock(): Promise<Stock> {
  return requestJson({ url: '/stock/machines' });
}

export function fetchPostTreatmentStock(): Promise<Stock> {
  return requestJson({ url: '/stock/post-treatment' });
}
