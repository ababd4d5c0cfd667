import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useReportDraftStore } from '../../stores/reportDraftStore';
import type { ReportFormSource } from '../../stores/reportFormStore';
import { reportTemplateQuery } from '../../sync/reference/reportReference';
import type { ReportTemplate } from '../../types/api';
import { buildDraftFromEntry, buildEmptyDraft } from '../../utils/reportDrafts';
import { useDeviceSummary } from '../devices/useDeviceIndex';
import { useQueueEntries, useQueueState } from '../queue/useQueue';
import { type Resource, useResource } from '../useResource';

/**
 * Finds what the form opens: the draft or rejected report with `reportId`, else the device's
 * draft, else a new report. It needs the server only for what is not stored on the phone.
 */
export function useReportFormSource(
  deviceId: string,
  reportId: string | undefined,
): Resource<ReportFormSource> {
  const [newReportId] = useState(() => randomUUID());
  const template = useResource(reportTemplateQuery);
  const device = useDeviceSummary(deviceId);
  const { drafts, isLoaded: areDraftsLoaded } = useReportDraftStore();
  const isQueueLoaded = useQueueState((state) => state.isLoaded);
  const entries = useQueueEntries('submitReport');

  function findSource(template: ReportTemplate): ReportFormSource | undefined {
    const rejectedEntry = entries.find(({ id, rejection }) => id === reportId && rejection);
    if (rejectedEntry) {
      const correction = drafts.find(({ id }) => id === reportId)?.content;
      return {
        template,
        reportId: rejectedEntry.id,
        draft: correction ?? buildDraftFromEntry(template, rejectedEntry),
      };
    }

    const deviceDrafts = drafts.filter(
      ({ id, content }) =>
        content.device.id === deviceId && !entries.some((entry) => entry.id === id),
    );
    const draft = deviceDrafts.find(({ id }) => id === reportId) ?? deviceDrafts[0];
    if (draft) return { template, reportId: draft.id, draft: draft.content };
    return device.data && { template, reportId: newReportId, draft: buildEmptyDraft(device.data) };
  }

  const isStorageLoaded = areDraftsLoaded && isQueueLoaded;
  return {
    data: template.data && isStorageLoaded ? findSource(template.data) : undefined,
    error: template.data && isStorageLoaded ? device.error : template.error,
    staleSince: null,
    refetch: () => Promise.all([template.refetch(), device.refetch()]),
  };
}
