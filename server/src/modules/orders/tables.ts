import type { Generated, GeneratedAlways } from 'kysely';
import type { OrderStatus } from './schemas.ts';

export type OrderTables = {
  serviceOrders: {
    id: Generated<string>;
    /** Generated if omitted. An explicit value must satisfy `importedOrderNoSchema`. */
    orderNo: Generated<string>;
    deviceId: string;
    customerId: string | null;
    fault: string;
    engineerId: string | null;
    status: Generated<OrderStatus>;
    openedBy: string | null;
    openedAt: Generated<string>;
    startedAt: string | null;
    closedBy: string | null;
    closedAt: string | null;
    closingNote: string | null;
    searchText: GeneratedAlways<string>;
    foldedPhone: GeneratedAlways<string | null>;
  };
};
