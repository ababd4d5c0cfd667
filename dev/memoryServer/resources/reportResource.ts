import type { MaintenanceReport, ReportPrefill, ReportTemplate } from '../../../src/types/api';
import { buildPage, getById, matchesFilter } from '../responses';
import type { HandlerInput, MemoryResource } from '../types';

export type ReportRecords = {
  reportTemplate: ReportTemplate;
  /** Served for every device. */
  reportPrefill: Omit<ReportPrefill, 'companyName'>;
  reports: MaintenanceReport[];
};

function buildReport({
  records,
  user,
  params,
  body,
}: HandlerInput<'submitReport'>): MaintenanceReport {
  const { serialNo, customerId, companyName } = getById(records.devices, body.deviceId);
  return {
    id: params.id,
    deviceId: body.deviceId,
    serialNo,
    customerId,
    companyName,
    authorId: user.id,
    authorName: user.name,
    status: 'submitted',
    templateVersion: records.reportTemplate.version,
    answers: body.answers,
    overallCondition: body.answers.overallCondition,
    signerName: body.signature?.signerName ?? null,
    estimate: { annualEnergyKwh: 0, annualSavingKwh: 0, annualSaving: 0 },
    submittedAt: body.submittedAt,
    submitDate: body.submittedAt.slice(0, 10),
    pdfPath: `/reports/${params.id}/pdf`,
  };
}

export const reportResource: MemoryResource<ReportRecords> = {
  createRecords: () => ({
    reportTemplate: { version: 1, sections: [] },
    reportPrefill: { values: [], telemetryAt: null },
    reports: [],
  }),
  handlers: {
    getReportTemplate: ({ records }) => records.reportTemplate,
    getReportPrefill: ({ records, params }) => ({
      ...records.reportPrefill,
      companyName: getById(records.devices, params.id).companyName,
    }),
    listReports: ({ records, query }) =>
      buildPage(
        records.reports.filter((report) => matchesFilter(report, { deviceId: query.deviceId })),
        query,
      ),
    getReport: ({ records, params }) => getById(records.reports, params.id),
    submitReport: (input) => {
      const { records, params } = input;
      if (!records.reports.some(({ id }) => id === params.id))
        records.reports.unshift(buildReport(input));
      return getById(records.reports, params.id);
    },
  },
};
