import type { Database } from '../../database/connection.ts';
import { translateUniqueViolation } from '../../database/constraints.ts';
import type { Customer, CustomerChanges, NewCustomer } from './schemas.ts';

export const CUSTOMER_COLUMNS = [
  'customers.id',
  'customers.companyName',
  'customers.contactPhone',
  'customers.region',
  'customers.ownerUserId',
] as const;

const UNIQUE_FIELDS = { customers_company_name_key: 'companyName' };

export function insertCustomer(database: Database, values: NewCustomer): Promise<Customer> {
  return database
    .insertInto('customers')
    .values(values)
    .returning(CUSTOMER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(translateUniqueViolation(UNIQUE_FIELDS));
}

export function updateCustomerRow(
  database: Database,
  id: string,
  changes: CustomerChanges,
): Promise<Customer | undefined> {
  return database
    .updateTable('customers')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returning(CUSTOMER_COLUMNS)
    .executeTakeFirst()
    .catch(translateUniqueViolation(UNIQUE_FIELDS));
}

export async function hasCustomer(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('customers')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertFavourite(
  database: Database,
  userId: string,
  customerId: string,
): Promise<void> {
  await database
    .insertInto('favourites')
    .values({ userId, customerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFavourite(
  database: Database,
  userId: string,
  customerId: string,
): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('customerId', '=', customerId)
    .execute();
}
