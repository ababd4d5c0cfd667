// The operator is not a user, so these queries apply no user's scope.
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { buildOptionalFilter } from '../database/filters.ts';
import { fetchPage, type Page, type PageQuery } from '../database/pagination.ts';
import { buildSearchFilter, foldText } from '../database/search.ts';
import { NotFoundError } from '../http/problems.ts';
import type { Customer } from '../modules/customers/schemas.ts';
import { findDeviceId } from '../modules/devices/repository.ts';
import type { DeviceSummary } from '../modules/devices/schemas.ts';
import { findUserByIdentifier } from '../modules/users/repository.ts';
import type { User } from '../modules/users/schemas.ts';

type CustomerFilter = { search?: string; ownerUserId?: string; unassigned?: boolean };
type CustomerRow = Pick<Customer, 'companyName' | 'contactPhone' | 'region'> & {
  ownerEmail: string | null;
};

type DeviceFilter = { search?: string; customerId?: string; ids?: string[] };
type DeviceRow = Omit<DeviceSummary, 'id' | 'isNewSeries'>;

export async function getUserByIdentifier(
  { database }: Context,
  identifier: string,
): Promise<User> {
  const user = await findUserByIdentifier(database, identifier);
  if (!user) throw new NotFoundError('User', identifier);
  return user;
}

export async function getCustomerId({ database }: Context, companyName: string): Promise<string> {
  const { id } = await database
    .selectFrom('customers')
    .select('id')
    .where('foldedName', '=', foldText(companyName))
    .executeTakeFirstOrThrow(() => new NotFoundError('Customer', companyName));
  return id;
}

export async function getDeviceId({ database }: Context, serialNo: string): Promise<string> {
  const id = await findDeviceId(database, { serialNo });
  if (!id) throw new NotFoundError('Device', serialNo);
  return id;
}

export async function listOwnedCustomerIds(
  { database }: Context,
  ownerUserId: string,
): Promise<string[]> {
  const customers = await database
    .selectFrom('customers')
    .select('id')
    .where('ownerUserId', '=', ownerUserId)
    .execute();
  return customers.map(({ id }) => id);
}

export function listAllCustomers(
  { database }: Context,
  query: CustomerFilter & PageQuery,
): Promise<Page<CustomerRow>> {
  return fetchPage(
    database
      .selectFrom('customers')
      .leftJoin('users', 'users.id', 'customers.ownerUserId')
      .select(['companyName', 'foldedName', 'contactPhone', 'region', 'email as ownerEmail'])
      .where(buildSearchFilter('foldedName', query.search))
      .where(buildOptionalFilter('ownerUserId', query.ownerUserId))
      .where((builder) => (query.unassigned ? builder('ownerUserId', 'is', null) : sql.lit(true))),
    { direction: 'asc', columns: ['foldedName'], getValues: (row) => [row.foldedName] },
    query,
  );
}

export function listAllDevices(
  { database }: Context,
  query: DeviceFilter & PageQuery,
): Promise<Page<DeviceRow>> {
  return fetchPage(
    database
      .selectFrom('devices')
      .leftJoin('customers', 'customers.id', 'devices.customerId')
      .select(['serialNo', 'foldedSerialNo', 'qrCode', 'model', 'companyName'])
      .select(['lastMaintenanceAt', 'nextMaintenanceAt'])
      .where(buildSearchFilter('searchText', query.search))
      .where(buildOptionalFilter('customerId', query.customerId))
      .where((builder) =>
        query.ids?.length ? builder('devices.id', 'in', query.ids) : sql.lit(true),
      ),
    { direction: 'asc', columns: ['foldedSerialNo'], getValues: (row) => [row.foldedSerialNo] },
    query,
  );
}
