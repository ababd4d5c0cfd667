import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { mapPage, type Page } from '../../database/pagination.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { getToday } from '../../utils/dates.ts';
import { findUser } from '../users/repository.ts';
import type { User } from '../users/schemas.ts';
import { findOverviewRow, listOverviewRows, type OverviewRow } from './overview-repository.ts';
import {
  deleteFavourite,
  insertCustomer,
  insertFavourite,
  updateCustomerRow,
} from './repository.ts';
import type {
  Customer,
  CustomerChanges,
  CustomerListQuery,
  CustomerOverview,
  NewCustomer,
} from './schemas.ts';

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

function buildOverview({ foldedName, ...overview }: OverviewRow): CustomerOverview {
  return overview;
}

export async function listCustomers(
  { config, database }: Context,
  user: User,
  query: CustomerListQuery,
): Promise<Page<CustomerOverview>> {
  const page = await listOverviewRows(database, user, query, getToday(config.timeZone));
  return mapPage(page, buildOverview);
}

/** @throws NotFoundError if the customer does not exist or is outside the scope of `user`. */
export async function getCustomer(
  { config, database }: Context,
  user: User,
  id: string,
): Promise<CustomerOverview> {
  const row = await findOverviewRow(database, user, id, getToday(config.timeZone));
  if (!row) throw new NotFoundError('Customer', id);
  return buildOverview(row);
}

export async function addFavourite(context: Context, user: User, id: string): Promise<void> {
  await getCustomer(context, user, id);
  await insertFavourite(context.database, user.id, id);
}

export async function removeFavourite(context: Context, user: User, id: string): Promise<void> {
  await getCustomer(context, user, id);
  await deleteFavourite(context.database, user.id, id);
}
