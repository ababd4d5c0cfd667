import { useQuery } from '@tanstack/react-query';
import { fetchHomeSummary } from '../../services/homeService';
import { customerIndexQuery } from '../../sync/reference/customerReference';
import type { HomeSummary } from '../../types/api';
import { isReminderCleared } from '../../utils/customers';
import { useQueueEntries } from '../queue/useQueue';
import { type Resource, useResource } from '../useResource';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the ids of the customers whose reminder an unsent follow-up clears. */
function useClearedCustomerIds(): string[] {
  const entries = useQueueEntries('createFollowUp');
  const index = useQuery({ ...customerIndexQuery, enabled: entries.length > 0 });
  const customers = index.data?.items ?? [];
  return customers.filter((customer) => isReminderCleared(customer, entries)).map(({ id }) => id);
}

function removeReminders(summary: HomeSummary, customerIds: string[]): HomeSummary {
  const dueFollowUps = summary.dueFollowUps.filter(
    ({ customerId }) => !customerIds.includes(customerId),
  );
  // The server's count already lacks a follow-up whose response was lost.
  const dueFollowUpCount = Math.max(
    summary.dueFollowUpCount - customerIds.length,
    dueFollowUps.length,
  );
  return { ...summary, dueFollowUps, dueFollowUpCount };
}

function subtractOpenAlerts(summary: HomeSummary, acknowledgedCount: number): HomeSummary {
  const open = Math.max(summary.alertCounts.open - acknowledgedCount, 0);
  return { ...summary, alertCounts: { ...summary.alertCounts, open } };
}

/** Returns the counts as they will be once the user's unsent work is sent. */
export function useHomeSummary(): Resource<HomeSummary> {
  const clearedCustomerIds = useClearedCustomerIds();
  const acknowledgements = useQueueEntries('acknowledgeAlert').filter(
    ({ rejection }) => !rejection,
  );
  const summary = useResource({
    queryKey: ['home'],
    queryFn: fetchHomeSummary,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  if (summary.data === undefined) return summary;

  const data = removeReminders(summary.data, clearedCustomerIds);
  return { ...summary, data: subtractOpenAlerts(data, acknowledgements.length) };
}
