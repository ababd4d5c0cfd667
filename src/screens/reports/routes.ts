import type { ModuleRoute } from '../../navigation/types';
import { NewReportScreen } from './NewReportScreen';
import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportFormScreen } from './ReportFormScreen';
import { ReportListScreen } from './ReportListScreen';

export type ReportParams = {
  ReportList: { deviceId?: string } | undefined;
  NewReport: undefined;
  /** Without `reportId`, resumes the device's draft or starts a new report. */
  ReportForm: { deviceId: string; reportId?: string };
  ReportDetail: { reportId: string };
};

export const reportRoutes: ModuleRoute[] = [
  { name: 'ReportList', path: 'reports', component: ReportListScreen },
  {
    name: 'NewReport',
    path: 'reports/new',
    component: NewReportScreen,
    permission: 'reports.write',
  },
  {
    name: 'ReportForm',
    path: 'devices/:deviceId/report',
    component: ReportFormScreen,
    permission: 'reports.write',
  },
  { name: 'ReportDetail', path: 'reports/:reportId', component: ReportDetailScreen },
];
