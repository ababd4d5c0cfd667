import type { UseMutationResult } from '@tanstack/react-query';
import { createFiling, fetchFilings } from '../../services/filingService';
import type { Filing, NewFiling } from '../../types/api';
import { type PagedResource, usePagedResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

export function useFilings(): PagedResource<Filing> {
  return usePagedResource({
    queryKey: ['filings', 'list'],
    fetchPage: (cursor) => fetchFilings({ cursor }),
  });
}

export function useCreateFiling(): UseMutationResult<Filing, Error, NewFiling> {
  return useServerMutation(createFiling);
}
