import type { ModuleRoute } from '../../navigation/types';
import { OutboxScreen } from './OutboxScreen';

export type OutboxParams = {
  Outbox: undefined;
};

export const outboxRoutes: ModuleRoute[] = [
  { name: 'Outbox', path: 'outbox', component: OutboxScreen },
];
