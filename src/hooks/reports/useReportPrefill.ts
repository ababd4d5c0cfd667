import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchReportPrefill } from '../../services/reportService';
import { listItems } from '../../utils/reportFields';
import { buildModelFields, buildServerFields } from '../../utils/reportPrefill';
import { useDeviceModel } from '../telemetry/useTelemetry';
import { useReportForm, useReportFormStore } from './useReportForm';

/** Fills the open form as its sources arrive. The form works without them, so a failure is not shown. */
export function useReportPrefill(): void {
  const store = useReportFormStore();
  const device = useReportForm((state) => state.device);
  const [openedAt] = useState(Date.now);
  const model = useDeviceModel(device.model);
  const { data } = useQuery({
    queryKey: ['reports', 'prefill', device.id],
    // The time is part of the data, so that a result restored from storage keeps it.
    queryFn: async () => ({ prefill: await fetchReportPrefill(device.id), receivedAt: Date.now() }),
    refetchOnMount: 'always',
  });

  useEffect(() => {
    const { template, applyPrefill } = store.getState();
    const modelFields = buildModelFields(listItems(template), model);
    const isCached = data !== undefined && data.receivedAt < openedAt;
    // A prefill that was cached before a resale holds the previous customer's details.
    if (data === undefined || (isCached && data.prefill.companyName !== device.companyName)) {
      return applyPrefill(modelFields, {});
    }
    applyPrefill(
      { ...modelFields, ...buildServerFields(data.prefill, isCached) },
      data.prefill.previousAnswers ?? {},
    );
  }, [store, model, data, openedAt, device.companyName]);
}
