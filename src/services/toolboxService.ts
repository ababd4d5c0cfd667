import type { CommonFault, FaultCode, Manual } from '../types/api';
import { fetchAllPages } from './pagination';

// Orders E2 before E10, and PM-75 before PM-110.
const collator = new Intl.Collator('en', { numeric: true, ignorePunctuation: true });

export async function fetchFaultCodes(): Promise<FaultCode[]> {
  const faultCodes = await fetchAllPages<FaultCode>('/fault-codes');
  return faultCodes.sort((a, b) => collator.compare(a.code, b.code));
}

export function fetchCommonFaults(): Promise<CommonFault[]> {
  return fetchAllPages('/common-faults');
}

export async function fetchManuals(): Promise<Manual[]> {
  const manuals = await fetchAllPages<Manual>('/manuals');
  return manuals.sort((a, b) => collator.compare(a.model, b.model));
}
