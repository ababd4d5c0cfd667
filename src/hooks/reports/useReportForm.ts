import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ReportFormState, ReportFormStore } from '../../stores/reportFormStore';

export const ReportFormContext = createContext<ReportFormStore | null>(null);

export function useReportFormStore(): ReportFormStore {
  const store = use(ReportFormContext);
  if (store === null) throw new Error('useReportFormStore requires a ReportFormContext');
  return store;
}

export function useReportForm<Selection>(select: (state: ReportFormState) => Selection): Selection {
  return useStore(useReportFormStore(), select);
}
