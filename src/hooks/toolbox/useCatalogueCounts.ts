import { useQuery } from '@tanstack/react-query';
import {
  commonFaultsQuery,
  faultCodesQuery,
  manualsQuery,
} from '../../sync/reference/toolboxReference';

type CatalogueCounts = Record<'faultCodes' | 'commonFaults' | 'manuals', number | undefined>;

/** A count is undefined until its catalogue is on this phone. */
export function useCatalogueCounts(): CatalogueCounts {
  return {
    faultCodes: useQuery(faultCodesQuery).data?.length,
    commonFaults: useQuery(commonFaultsQuery).data?.length,
    manuals: useQuery(manualsQuery).data?.length,
  };
}
