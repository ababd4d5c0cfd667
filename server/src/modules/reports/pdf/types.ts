import type { Device } from '../../devices/schemas.ts';
import type { TelemetryHistory } from '../../telemetry/schemas.ts';
import type { ReportAnswers } from '../answers.ts';
import type { Signature } from '../schemas.ts';

/** Everything that one PDF prints. */
export type PdfInput = {
  id: string;
  serviceCompanyName: string;
  currency: string;
  device: Pick<Device, 'serialNo' | 'model' | 'companyName' | 'maintenanceIntervalDays'>;
  authorName: string;
  submitDate: string;
  answers: ReportAnswers;
  signature: Signature | null;
  /** The 30 days before the submit time. */
  history: TelemetryHistory;
  /** The time zone of the chart's date labels. */
  timeZone: string;
};
