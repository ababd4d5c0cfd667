import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { findUser } from '../users/repository.ts';
import { insertCustomer, updateCustomerRow } from './repository.ts';
import type { Customer, CustomerChanges, NewCustomer } from './schemas.ts';

async function validateOwner(database: Database, { ownerUserId }: CustomerChanges): Promise<void> {
  if (!ownerUserId) return;

  const owner = await findUser(database, ownerUserId);
  if (!owner?.isActive) {
    throw new ValidationError([{ path: 'ownerUserId', message: 'Expected an active user' }]);
  }
}

export async function createCustomer({ database }: Context, input: NewCustomer): Promise<Customer> {
  await validateOwner(database, input);
  return insertCustomer(database, input);
}

export async function updateCustomer(
  { database }: Context,
  id: string,
  changes: CustomerChanges,
): Promise<Customer> {
  await validateOwner(database, changes);
  const customer = await updateCustomerRow(database, id, changes);
  if (!customer) throw new NotFoundError('Customer', id);
  return customer;
}
