import type { Stock } from '../types/api';
import { fetchMergedPage } from './pagination';

export function fetchMachineStock(): Promise<Stock> {
  return fetchMergedPage('/stock/machines');
}

export function fetchPostTreatmentStock(): Promise<Stock> {
  return fetchMergedPage('/stock/post-treatment');
}
