import type { DeviceSummary, Signature } from '../types/api';
import type { AnswerRecord, ReportFields } from '../utils/reportFields';
import { createDraftStore } from './createDraftStore';

export type ReportDevice = Pick<DeviceSummary, 'id' | 'serialNo' | 'model' | 'companyName'>;

export type ReportDraft = {
  device: ReportDevice;
  fields: ReportFields;
  /** The index of the open section. The index after the last section is the review page. */
  stepIndex: number;
  /** The signature counts only while the report still has the answers that were signed. */
  signOff: { signature: Signature; answers: AnswerRecord } | null;
};

/** Keyed by the id under which the report is submitted, so one draft cannot become two reports. */
export const useReportDraftStore = createDraftStore<ReportDraft>('report');
