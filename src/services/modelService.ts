import type { DeviceModel } from '../types/api';
import { fetchAllPages } from './pagination';

export function fetchModels(): Promise<DeviceModel[]> {
  return fetchAllPages('/models');
}
