import type { QueryClient } from '@tanstack/react-query';
import type { CurrentUser } from '../../types/api';
import { prefetchCustomerReference } from './customerReference';
import { prefetchDeviceReference } from './deviceReference';
import { prefetchQualityReference } from './qualityReference';
import { prefetchReportReference } from './reportReference';
import { prefetchToolboxReference } from './toolboxReference';

/** Downloads what `user` needs to work offline on a machine that this phone has never opened. */
export function prefetchReferenceData(queryClient: QueryClient, user: CurrentUser): void {
  if (user.permissions.includes('devices.read')) void prefetchDeviceReference(queryClient);
  if (user.permissions.includes('reports.write')) void prefetchReportReference(queryClient);
  if (user.permissions.includes('quality.read')) void prefetchQualityReference(queryClient);
  if (user.permissions.includes('customers.manage')) void prefetchCustomerReference(queryClient);
  void prefetchToolboxReference(queryClient);
}
