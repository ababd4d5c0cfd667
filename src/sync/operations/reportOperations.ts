import { submitReport } from '../../services/reportService';
import { type ReportDevice, useReportDraftStore } from '../../stores/reportDraftStore';
import type { ReportSubmission } from '../../types/api';
import { joinDetails } from '../../utils/text';
import type { OperationDefinitions } from '../queue/types';
import { deviceIndexQuery } from '../reference/deviceReference';

export type ReportPayloads = {
  submitReport: { reportId: string; device: ReportDevice; submission: ReportSubmission };
};

const REJECTION_MESSAGES: Record<string, string> = {
  submitted_in_future:
    "The report is dated in the future. Correct this phone's date, then edit and submit it again.",
  invalid_input: "The server didn't accept some of the answers. Edit the report to correct them.",
  id_conflict: 'The server already has this report, and a submitted report cannot be changed.',
  not_found: 'This device is no longer registered. Ask your administrator.',
};

export function getReportQueryKey(reportId: string): string[] {
  return ['reports', 'detail', reportId];
}

export const reportOperations: OperationDefinitions<ReportPayloads> = {
  submitReport: {
    getOrderingKey: ({ reportId }) => `report:${reportId}`,
    send: async ({ reportId, submission }) => {
      const report = await submitReport(reportId, submission);
      // The draft still exists if the app was terminated right after the report was enqueued.
      await useReportDraftStore.getState().deleteDraft(reportId);
      return report;
    },
    getRecordQueryKey: ({ reportId }) => getReportQueryKey(reportId),
    // An offline scan reads the next maintenance date from the index.
    referenceQueryKey: deviceIndexQuery.queryKey,
    describe: ({ device }) => ({
      label: 'Maintenance report',
      details: joinDetails(device.serialNo, device.companyName),
      icon: 'document-text',
      tone: 'orange',
    }),
    describeRejection: ({ problem }) => REJECTION_MESSAGES[problem.code ?? ''],
    openEditor: (navigation, { reportId, device }) =>
      navigation.navigate('ReportForm', { deviceId: device.id, reportId }),
  },
};
