import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { invalidateRecords } from '../sync/cache/queryCache';

/** A write that needs a connection. On success, every list, detail and count is refreshed. */
export function useServerMutation<Result, Input = void>(
  sendWrite: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendWrite(input),
    onSuccess: () => invalidateRecords(queryClient),
  });
}
