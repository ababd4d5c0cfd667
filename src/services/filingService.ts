import type { ApiQuery, Filing, NewFiling, Page } from '../types/api';
import { requestJson } from './apiClient';

export function fetchFilings(query: ApiQuery<'listFilings'>): Promise<Page<Filing>> {
  return requestJson({ url: '/filings', params: query });
}

export function createFiling(filing: NewFiling): Promise<Filing> {
  return requestJson({ method: 'post', url: '/filings', data: filing });
}
