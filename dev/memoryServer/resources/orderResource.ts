import type { ServiceOrder } from '../../../src/types/api';
import { insertOnce } from '../insertOnce';
import { buildPage, getById, matchesFilter, matchesSearch } from '../responses';
import type { MemoryResource } from '../types';

export type OrderRecords = { orders: ServiceOrder[] };

export const orderResource: MemoryResource<OrderRecords> = {
  createRecords: () => ({ orders: [] }),
  handlers: {
    listOrders: ({ records, user, query }) => {
      const { q, status, deviceId, filter } = query;
      const engineerId = filter === 'mine' ? user.id : undefined;
      const orders = records.orders
        .filter((order) => matchesFilter(order, { status, deviceId, engineerId }))
        .filter((order) =>
          matchesSearch(q, order.orderNo, order.serialNo, order.companyName, order.contactPhone),
        );
      return buildPage(orders, query);
    },
    getOrder: ({ records, params }) => getById(records.orders, params.id),
    openOrder: ({ records, user, body }) => {
      const { serialNo, model, customerId, companyName } = getById(records.devices, body.deviceId);
      return insertOnce(records.orders, {
        ...body,
        serialNo,
        model,
        customerId,
        companyName,
        contactPhone: null,
        orderNo: `PLN-${records.orders.length + 1}`,
        status: 'open',
        engineerId: null,
        engineerName: null,
        openedAt: new Date().toISOString(),
        openedBy: user.id,
        openedByName: user.name,
        startedAt: null,
        closedAt: null,
        closedBy: null,
        closedByName: null,
        closingNote: null,
      });
    },
    startOrder: ({ records, user, params }) =>
      Object.assign<ServiceOrder, Partial<ServiceOrder>>(getById(records.orders, params.id), {
        status: 'in_progress',
        engineerId: user.id,
        engineerName: user.name,
        startedAt: new Date().toISOString(),
      }),
    closeOrder: ({ records, user, params, body }) =>
      Object.assign<ServiceOrder, Partial<ServiceOrder>>(getById(records.orders, params.id), {
        status: 'closed',
        closedAt: new Date().toISOString(),
        closedBy: user.id,
        closedByName: user.name,
        closingNote: body.note,
      }),
  },
};
