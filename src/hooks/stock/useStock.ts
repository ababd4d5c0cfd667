import { fetchMachineStock, fetchPostTreatmentStock } from '../../services/stockService';
import type { Stock } from '../../types/api';
import { type Resource, useResource } from '../useResource';

export function useMachineStock(): Resource<Stock> {
  return useResource({ queryKey: ['stock', 'machines'], queryFn: fetchMachineStock });
}

export function usePostTreatmentStock(): Resource<Stock> {
  return useResource({ queryKey: ['stock', 'postTreatment'], queryFn: fetchPostTreatmentStock });
}
