import { useQuery } from '@tanstack/react-query';
import {
  commonFaultsQuery,
  faultCodesQuery,
  manualsQuery,
} from '../../sync/reference/toolboxReference';

type CatalogueCounts = { faultCodeCount?: number; commonFaultCount?: number; manualCount?: number };

/** A count is undefined until its catalogue is on this phone. */
export function useCatalogueCounts(): CatalogueCounts {
  return {
    faultCodeCount: useQuery(faultCodesQuery).data?.length,
    commonFaultCount: useQuery(commonFaultsQuery).data?.length,
    manualCount: useQuery(manualsQuery).data?.length,
  };
}
