import type { CommonFault, FaultCode, Manual } from '../types/api';
import { fetchAllPages } from './pagination';

export function fetchFaultCodes(): Promise<FaultCode[]> {
  return fetchAllPages('/fault-codes');
}

export function fetchCommonFaults(): Promise<CommonFault[]> {
  return fetchAllPages('/common-faults');
}

export function fetchManuals(): Promise<Manual[]> {
  return fetchAllPages('/manuals');
}
