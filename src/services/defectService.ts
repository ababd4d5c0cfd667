import type { ApiQuery, Defect, DefectCounts, NewDefect, Page } from '../types/api';
import { buildPath, requestJson } from './apiClient';

export function fetchDefects(query: ApiQuery<'listDefects'>): Promise<Page<Defect>> {
  return requestJson({ url: '/defects', params: query });
}

export function fetchDefectCounts(query: ApiQuery<'countDefects'>): Promise<DefectCounts> {
  return requestJson({ url: '/defects/counts', params: query });
}

export function fetchDefect(id: string): Promise<Defect> {
  return requestJson({ url: buildPath`/defects/${id}` });
}

export function createDefect(defect: NewDefect): Promise<Defect> {
  return requestJson({ method: 'post', url: '/defects', data: defect });
}
