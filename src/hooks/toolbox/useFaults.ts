import { commonFaultsQuery, faultCodesQuery } from '../../sync/reference/toolboxReference';
import type { CommonFault, FaultCode } from '../../types/api';
import { findFaultCode, searchFaultCodes } from '../../utils/faultCodes';
import { containsAllWords } from '../../utils/wordSearch';
import { type Resource, useResource } from '../useResource';

export function useFaultCodes(searchText: string): Resource<FaultCode[]> {
  return useResource({
    ...faultCodesQuery,
    select: (faultCodes) => searchFaultCodes(faultCodes, searchText),
  });
}

/** `data` is null if the catalogue does not have `code`. */
export function useFaultCode(code: string): Resource<FaultCode | null> {
  return useResource({
    ...faultCodesQuery,
    select: (faultCodes) => findFaultCode(faultCodes, code) ?? null,
  });
}

/** Lists matches in the symptom before matches in the causes. */
function searchCommonFaults(faults: CommonFault[], searchText: string): CommonFault[] {
  const symptomMatches = faults.filter(({ symptom }) => containsAllWords([symptom], searchText));
  const allMatches = faults.filter(({ symptom, causes }) =>
    containsAllWords([symptom, ...causes], searchText),
  );
  return [...new Set([...symptomMatches, ...allMatches])];
}

export function useCommonFaults(searchText: string): Resource<CommonFault[]> {
  return useResource({
    ...commonFaultsQuery,
    select: (faults) => searchCommonFaults(faults, searchText),
  });
}

/** `data` is null if the catalogue does not have `faultId`. */
export function useCommonFault(faultId: string): Resource<CommonFault | null> {
  return useResource({
    ...commonFaultsQuery,
    select: (faults) => faults.find(({ id }) => id === faultId) ?? null,
  });
}
