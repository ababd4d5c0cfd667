import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { usePermission } from '../../context/AccountContext';
import { fetchReport, fetchReports } from '../../services/reportService';
import type { Draft } from '../../stores/createDraftStore';
import { type ReportDraft, useReportDraftStore } from '../../stores/reportDraftStore';
import { getReportQueryKey } from '../../sync/operations/reportOperations';
import type { QueueEntry } from '../../sync/queue/types';
import type { MaintenanceReport, ReportSummary } from '../../types/api';
import { useQueueEntries } from '../queue/useQueue';
import { type ListQuery, useFleetList } from '../useFleetList';
import { type PagedResource, type Resource, useResource } from '../useResource';

const LIST_QUERY_KEY = ['reports', 'list'];

export type ReportRow =
  | ({ kind: 'draft' } & Draft<ReportDraft>)
  | ({ kind: 'queued' } & QueueEntry<'submitReport'>)
  | ({ kind: 'submitted' } & ReportSummary);

const skipSubscription = () => () => undefined;

/** Returns the drafts that the user can resume, most recently changed first. */
export function useReportDrafts(): Draft<ReportDraft>[] {
  const canWrite = usePermission('reports.write');
  const entries = useQueueEntries('submitReport');
  // The screens below an open form stay mounted, and must not render on each of its keystrokes.
  const subscribe = useIsFocused() ? useReportDraftStore.subscribe : skipSubscription;
  const drafts = useSyncExternalStore(subscribe, () => useReportDraftStore.getState().drafts);
  return useMemo(
    () => drafts.filter(({ id }) => canWrite && !entries.some((entry) => entry.id === id)),
    [drafts, entries, canWrite],
  );
}

function buildListQuery(deviceId?: string): ListQuery<ReportSummary> {
  return {
    queryKey: [...LIST_QUERY_KEY, { deviceId }],
    fetchPage: (cursor) => fetchReports({ deviceId, cursor }),
  };
}

/** Lists drafts, then unsent reports, then the server's reports. */
export function useReportRows(deviceId: string | undefined): PagedResource<ReportRow> {
  const drafts = useReportDrafts();
  const entries = useQueueEntries('submitReport');
  const reports = useFleetList({
    query: buildListQuery(deviceId),
    fleetQuery: buildListQuery(),
    isMatch: (report) => report.deviceId === deviceId,
  });

  const data = useMemo(() => {
    const submittedReports = reports.data ?? [];
    const matchesDevice = ({ id }: { id: string }): boolean => !deviceId || id === deviceId;
    const rows = [
      ...drafts
        .filter(({ content }) => matchesDevice(content.device))
        .map((draft): ReportRow => ({ kind: 'draft', ...draft })),
      ...entries
        .filter(({ payload }) => matchesDevice(payload.device))
        .filter(({ id }) => !submittedReports.some((report) => report.id === id))
        .map((entry): ReportRow => ({ kind: 'queued', ...entry }))
        .reverse(),
      ...submittedReports.map((report): ReportRow => ({ kind: 'submitted', ...report })),
    ];
    return reports.data === undefined && rows.length === 0 ? undefined : rows;
  }, [reports.data, drafts, entries, deviceId]);

  return { ...reports, data };
}

export function useReport(reportId: string): Resource<MaintenanceReport> {
  return useResource({
    queryKey: getReportQueryKey(reportId),
    queryFn: () => fetchReport(reportId),
  });
}

/** The label of a button that opens the report form, which resumes the device's draft if it has one. */
export function useReportActionLabel(deviceId: string): string {
  const hasDraft = useReportDrafts().some(({ content }) => content.device.id === deviceId);
  return hasDraft ? 'Continue report' : 'Start report';
}
