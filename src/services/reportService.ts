import type {
  ApiQuery,
  MaintenanceReport,
  Page,
  ReportPrefill,
  ReportSubmission,
  ReportSummary,
  ReportTemplate,
} from '../types/api';
import { buildPath, requestJson } from './apiClient';

export function fetchReportTemplate(): Promise<ReportTemplate> {
  return requestJson({ url: '/reports/template' });
}

export function fetchReportPrefill(deviceId: string): Promise<ReportPrefill> {
  return requestJson({ url: buildPath`/devices/${deviceId}/report-prefill` });
}

export function fetchReports(query: ApiQuery<'listReports'>): Promise<Page<ReportSummary>> {
  return requestJson({ url: '/reports', params: query });
}

export function fetchReport(id: string): Promise<MaintenanceReport> {
  return requestJson({ url: buildPath`/reports/${id}` });
}

export function submitReport(id: string, submission: ReportSubmission): Promise<MaintenanceReport> {
  return requestJson({ method: 'post', url: buildPath`/reports/${id}/submit`, data: submission });
}
