import type { Context } from '../../context.ts';
import { writeOnce } from '../../database/idempotency.ts';
import { ConflictError, NotFoundError } from '../../http/problems.ts';
import { getDevice } from '../devices/service.ts';
import type { User } from '../users/schemas.ts';
import { findOrder, insertOrder, recordClosure, recordStart } from './repository.ts';
import type { NewServiceOrder, OrderClosure, ServiceOrder } from './schemas.ts';

export async function getOrder(
  { database }: Context,
  user: User,
  id: string,
): Promise<ServiceOrder> {
  const order = await findOrder(database, user, id);
  if (!order) throw new NotFoundError('Service order', id);
  return order;
}

export async function openOrder(
  context: Context,
  user: User,
  input: NewServiceOrder,
): Promise<ServiceOrder> {
  const { customerId } = await getDevice(context, user, input.deviceId);
  const request = { id: input.id, userId: user.id, content: input };
  await writeOnce(context.database, request, (transaction) =>
    insertOrder(transaction, { ...input, customerId, openedBy: user.id }),
  );
  return getOrder(context, user, input.id);
}

function buildClosedError({ orderNo }: ServiceOrder): ConflictError {
  return new ConflictError('order_already_closed', `Order ${orderNo} is already closed`);
}

/** A repeat by the same user succeeds and changes nothing. */
export async function startOrder(context: Context, user: User, id: string): Promise<ServiceOrder> {
  await recordStart(context.database, id, user.id);

  const order = await getOrder(context, user, id);
  if (order.status === 'closed') throw buildClosedError(order);
  if (order.engineerId !== user.id) {
    throw new ConflictError('order_already_started', `Order ${order.orderNo} is already started`);
  }
  return order;
}

/** A repeat by the same user with the same `note` succeeds and changes nothing. */
export async function closeOrder(
  context: Context,
  user: User,
  id: string,
  { note }: OrderClosure,
): Promise<ServiceOrder> {
  await recordClosure(context.database, id, user.id, note);

  const order = await getOrder(context, user, id);
  if (order.closedBy !== user.id || order.closingNote !== note) throw buildClosedError(order);
  return order;
}
