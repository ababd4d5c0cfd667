import { fetchHomeSummary } from '../../services/homeService';
import type { HomeSummary } from '../../types/api';
import { type Resource, useResource } from '../useResource';

export function useHomeSummary(): Resource<HomeSummary> {
  return useResource({ queryKey: ['home'], queryFn: fetchHomeSummary, refetchInterval: 30_000 });
}
