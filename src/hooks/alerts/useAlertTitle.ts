import { useQuery } from '@tanstack/react-query';
import { faultCodesQuery } from '../../sync/reference/toolboxReference';
import type { ActiveAlert, FaultCode } from '../../types/api';
import { getAlertTitle } from '../../utils/alertTypes';
import { findFaultCode } from '../../utils/faultCodes';
import { joinDetails } from '../../utils/text';

/** Returns the catalogue entry of a fault alert's code, if the catalogue has one. */
export function useAlertFault({ faultCode }: ActiveAlert): FaultCode | undefined {
  const { data: faultCodes = [] } = useQuery({ ...faultCodesQuery, enabled: faultCode !== null });
  return faultCode === null ? undefined : findFaultCode(faultCodes, faultCode);
}

/** "High temperature" or "Fault E12 · Phase loss" */
export function useAlertTitle(alert: ActiveAlert): string {
  return joinDetails(getAlertTitle(alert), useAlertFault(alert)?.title);
}
