import type { HomeSummary } from '../types/api';
import { requestJson } from './apiClient';

export function fetchHomeSummary(): Promise<HomeSummary> {
  return requestJson({ url: '/home' });
}
