import type { ModuleRoute } from '../../navigation/types';

export type ReportParams = {
  ReportList: { deviceId?: string } | undefined;
  ReportForm: { deviceId: string };
};

export const reportRoutes: ModuleRoute[] = [];
