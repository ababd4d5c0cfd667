import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOfflineQueue } from '../../context/AccountContext';
import { useReportDraftStore } from '../../stores/reportDraftStore';
import { buildSubmission } from '../../utils/reportDrafts';
import { useReportFormStore } from './useReportForm';

/** Moves the open form's draft into the offline queue. */
export function useSubmitReport(
  onEnqueued: (reportId: string) => void,
): UseMutationResult<string, Error, void> {
  const store = useReportFormStore();
  const queue = useOfflineQueue();

  return useMutation({
    mutationFn: async () => {
      const form = store.getState();
      const { reportId, device, template } = form;
      const isEnqueued = queue.store
        .getState()
        .entries.some(({ id, rejection }) => id === reportId && !rejection);
      if (!isEnqueued) {
        const payload = { reportId, device, submission: buildSubmission(template, form) };
        await queue.enqueue({ id: reportId, type: 'submitReport', payload });
      }
      await useReportDraftStore.getState().deleteDraft(reportId);
      return reportId;
    },
    onSuccess: (reportId) => onEnqueued(reportId),
    // Runs a second tap after the first, when it finds the report enqueued.
    scope: { id: 'submitReport' },
  });
}
