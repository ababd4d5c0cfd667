import type { ModuleRoute } from '../../navigation/types';
import type { CustomerFilter } from '../../types/api';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerListScreen } from './CustomerListScreen';
import { FollowUpFormScreen } from './FollowUpFormScreen';

export type CustomerParams = {
  CustomerList: { filter?: CustomerFilter } | undefined;
  CustomerDetail: { customerId: string };
  FollowUpForm: { customerId: string; followUpId?: string };
};

export const customerRoutes: ModuleRoute[] = [
  { name: 'CustomerList', path: 'customers', component: CustomerListScreen },
  { name: 'CustomerDetail', path: 'customers/:customerId', component: CustomerDetailScreen },
  { name: 'FollowUpForm', path: 'customers/:customerId/follow-up', component: FollowUpFormScreen },
];
