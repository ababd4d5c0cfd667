import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../database/connection.ts';
import { timestampSchema } from '../../../http/schemas.ts';
import { newCustomerSchema } from '../../customers/schemas.ts';
import { serialNoSchema } from '../../devices/schemas.ts';
import {
  importedOrderNoSchema,
  newOrderSchema,
  orderClosureSchema,
  type OrderStatus,
  orderStatusSchema,
} from '../../orders/schemas.ts';
import type { OrderTables } from '../../orders/tables.ts';
import { createTimestampParser } from '../cells/dates.ts';
import { createCodeParser, createKeywordParser, createParagraphParser } from '../cells/text.ts';
import type { ImportContext, ImportDefinition, Write } from '../definition.ts';
import { requireForInsert, RowError } from '../errors.ts';
import {
  buildAnyFilter,
  createCustomerIdResolver,
  createUserResolver,
  findDevices,
} from '../lookups.ts';
import { companyNameColumn, extendColumn, serialNoColumn } from './shared-columns.ts';

const STATUS_SEQUENCE: OrderStatus[] = ['open', 'in_progress', 'closed'];
const STATUS_ALIASES: Record<OrderStatus, string[]> = {
  open: ['new', 'pending', '待处理'],
  in_progress: ['started', '处理中'],
  closed: ['done', 'complete', 'completed', 'resolved', '已完成', '已关闭'],
};

const rowSchema = z.object({
  orderNo: importedOrderNoSchema,
  serialNo: serialNoSchema.optional(),
  companyName: newCustomerSchema.shape.companyName.optional(),
  fault: newOrderSchema.shape.fault.optional(),
  engineer: z.string().optional(),
  status: orderStatusSchema.optional(),
  openedAt: timestampSchema.optional(),
  startedAt: timestampSchema.optional(),
  closedAt: timestampSchema.optional(),
  closingNote: orderClosureSchema.shape.note.optional(),
});
type OrderRow = z.infer<typeof rowSchema>;
type StoredOrder = Pick<
  Selectable<OrderTables['serviceOrders']>,
  'id' | 'status' | 'openedAt' | 'closedAt'
>;

/** The lock keeps an engineer's concurrent status change from being overwritten. */
async function lockOrders(
  database: Database,
  orderNos: string[],
): Promise<Map<string, StoredOrder>> {
  const orders = await database
    .selectFrom('serviceOrders')
    .select(['id', 'orderNo', 'status', 'openedAt', 'closedAt'])
    .where(buildAnyFilter('orderNo', orderNos))
    .forNoKeyUpdate()
    .execute();
  return new Map(orders.map((order) => [order.orderNo, order]));
}

function validateClosure(row: OrderRow, order: StoredOrder | undefined): void {
  if (row.closedAt && row.status && row.status !== 'closed') {
    throw new RowError('status', 'Expected closed, because the row has a closedAt');
  }
  const openedAt = row.openedAt ?? order?.openedAt;
  const closedAt = row.closedAt ?? order?.closedAt;
  if (openedAt && closedAt && closedAt < openedAt) {
    throw new RowError(row.closedAt ? 'closedAt' : 'openedAt', 'closedAt is earlier than openedAt');
  }
}

/** An older export must not reopen an order that an engineer has since started or closed. */
function getLatestStatus(row: OrderRow, order: StoredOrder | undefined): OrderStatus | undefined {
  const statuses = [row.closedAt ? 'closed' : row.status, order?.status];
  return STATUS_SEQUENCE.findLast((status) => statuses.includes(status));
}

async function prepareBatch(
  context: ImportContext,
  rows: OrderRow[],
): Promise<(row: OrderRow) => Write<'serviceOrders'>> {
  const orderNos = rows.map((row) => row.orderNo);
  const serialNos = rows.map((row) => row.serialNo);
  const companyNames = rows.map((row) => row.companyName);

  const orders = await lockOrders(context.transaction, orderNos);
  const devices = await findDevices(context.transaction, serialNos);
  const resolveCustomerId = await createCustomerIdResolver(context, companyNames);
  const resolveEngineer = await createUserResolver(context.transaction, 'engineer');

  return (row) => {
    const { orderNo, serialNo, companyName, engineer, ...details } = row;
    const order = orders.get(orderNo);
    const device = serialNo ? devices.get(serialNo) : undefined;
    if (serialNo && !device) throw new RowError('serialNo', 'No device has this serial number');
    validateClosure(row, order);

    const values = {
      ...details,
      deviceId: device?.id,
      customerId: resolveCustomerId(companyName),
      engineerId: resolveEngineer(engineer)?.id,
      status: getLatestStatus(row, order),
    };
    if (order) return { update: { ...values, id: order.id } };
    return {
      insert: {
        ...values,
        orderNo,
        deviceId: requireForInsert('serialNo', values.deviceId),
        customerId: values.customerId ?? device?.customerId,
        fault: requireForInsert('fault', row.fault),
        openedAt: row.closedAt ? requireForInsert('openedAt', row.openedAt) : row.openedAt,
      },
    };
  };
}

export const serviceOrderImport: ImportDefinition<OrderRow, 'serviceOrders'> = {
  rowSchema,
  columns: {
    orderNo: {
      aliases: ['Order number', 'Service order', 'Work order', 'Order', '工单号'],
      createParser: createCodeParser,
    },
    serialNo: extendColumn(serialNoColumn, ['Device', 'deviceId']),
    companyName: extendColumn(companyNameColumn, ['customerId']),
    fault: {
      aliases: ['Fault description', 'Problem', 'Description', '故障描述', '故障'],
      createParser: createParagraphParser,
    },
    engineer: {
      aliases: ['Engineer e-mail', 'Technician', 'Assigned to', 'engineerId', '工程师'],
      createParser: createCodeParser,
    },
    status: {
      aliases: ['Order status', '状态'],
      createParser: () => createKeywordParser(STATUS_ALIASES),
    },
    openedAt: {
      aliases: ['Opened', 'Date opened', 'Open date', 'Created at', 'Created'],
      createParser: createTimestampParser,
    },
    startedAt: { aliases: ['Started', 'Date started'], createParser: createTimestampParser },
    closedAt: {
      aliases: ['Closed', 'Date closed', 'Close date'],
      createParser: createTimestampParser,
    },
    closingNote: { aliases: ['Resolution', 'Work done'], createParser: createParagraphParser },
  },
  uniqueKeys: [{ field: 'orderNo', getValue: (row) => row.orderNo }],
  target: { table: 'serviceOrders', keyColumn: 'id' },
  prepareBatch,
};
