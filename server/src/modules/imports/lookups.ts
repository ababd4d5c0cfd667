import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/connection.ts';
import { normalizeIdentifier } from '../users/identifiers.ts';
import { USER_COLUMNS } from '../users/repository.ts';
import type { User } from '../users/schemas.ts';
import type { FoldFunction, ImportContext } from './definition.ts';
import { RowError } from './errors.ts';
import { foldTexts } from './repository.ts';

const UUID_PATTERN = z.regexes.uuid();

/** One column of a batch; undefined stands for a blank cell. */
type Names = (string | undefined)[];

/** Maps a blank cell to undefined, and throws a RowError for an unknown name. */
type Resolver<Result> = (name: string | undefined) => Result | undefined;

type StoredDevice = { id: string; serialNo: string; customerId: string | null };

export function buildAnyFilter(column: string, values: Names): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = ANY (${values})`;
}

/**
 * Matches the records with one of `foldedNames` or `ids`. Each name gets its own lookup, because for
 * `= ANY` on a table without statistics the planner can choose a plan that takes seconds per batch.
 */
function buildKeyFilter(
  table: string,
  foldedColumn: string,
  foldedNames: string[],
  ids: string[],
): Expression<SqlBool> {
  return sql<SqlBool>`id = ANY (${ids}::uuid[] || ARRAY(
    SELECT (SELECT id FROM ${sql.table(table)} WHERE ${sql.ref(foldedColumn)} = name)
    FROM unnest(${foldedNames}::text[]) AS name
  ))`;
}

/** Maps each of `names` to the record that has it as its folded name or as its id. */
export async function findByName<Match extends { foldedName: string; id?: string }>(
  database: Database,
  names: Names,
  selectRecords: (foldedNames: string[], ids: string[]) => Promise<Match[]>,
  foldFunction: FoldFunction = 'fold_text',
): Promise<Map<string, Match | undefined>> {
  const foldedNamesByName = await foldTexts(database, names, foldFunction);
  const foldedNames = [...foldedNamesByName.values()];
  const ids = foldedNames.filter((name) => UUID_PATTERN.test(name));

  const recordsByKey = new Map<string | undefined, Match>();
  for (const record of await selectRecords(foldedNames, ids)) {
    recordsByKey.set(record.id, record).set(record.foldedName, record);
  }
  return new Map([...foldedNamesByName].map(([name, key]) => [name, recordsByKey.get(key)]));
}

export function findCustomers(
  database: Database,
  names: Names,
): Promise<Map<string, { id: string } | undefined>> {
  return findByName(database, names, (foldedNames, ids) =>
    database
      .selectFrom('customers')
      .select(['id', 'foldedName'])
      .where(buildKeyFilter('customers', 'foldedName', foldedNames, ids))
      .execute(),
  );
}

export function findDevices(
  database: Database,
  serialNos: Names,
): Promise<Map<string, StoredDevice | undefined>> {
  return findByName(database, serialNos, (foldedNames, ids) =>
    database
      .selectFrom('devices')
      .select(['id', 'serialNo', 'customerId', 'foldedSerialNo as foldedName'])
      .where(buildKeyFilter('devices', 'foldedSerialNo', foldedNames, ids))
      .execute(),
  );
}

/** Maps each name to the stored model's spelling. Of models that differ in case, the exact one wins. */
export async function findModelNames(
  database: Database,
  names: Names,
): Promise<Map<string, string>> {
  const { rows } = await sql<{ name: string; model: string }>`
    SELECT DISTINCT ON (name) name, model
    FROM unnest(${[...new Set(names)]}::text[]) AS name
    JOIN device_models ON fold_text(model) = fold_text(name)
    ORDER BY name, model <> name, model
  `.execute(database);
  return new Map(rows.map(({ name, model }) => [name, model]));
}

export async function createCustomerIdResolver(
  { transaction, options }: ImportContext,
  names: Names,
): Promise<Resolver<string>> {
  if (options.createCustomers) {
    const companyNames = [...new Set(names)].filter((name) => name && !UUID_PATTERN.test(name));
    await sql`
      INSERT INTO customers (company_name) SELECT unnest(${companyNames}::text[])
      ON CONFLICT DO NOTHING
    `.execute(transaction);
  }
  const customers = await findCustomers(transaction, names);

  return (name) => {
    if (name === undefined) return undefined;
    const customer = customers.get(name);
    if (customer) return customer.id;
    throw new RowError(
      'companyName',
      'No customer has this name. Import the customers first, or set the createCustomers option',
    );
  };
}

/** A file names a user by e-mail address, phone number, full name or id. */
export async function createUserResolver(
  database: Database,
  field: string,
): Promise<Resolver<User>> {
  const usersByKey = new Map<string, User[]>();
  for (const user of await database.selectFrom('users').select(USER_COLUMNS).execute()) {
    const keys = new Set([user.email, user.phone, user.name, user.id].map(normalizeIdentifier));
    for (const key of keys) usersByKey.set(key, [...(usersByKey.get(key) ?? []), user]);
  }

  return (name) => {
    if (name === undefined) return undefined;
    const [user, ...otherUsers] = usersByKey.get(normalizeIdentifier(name)) ?? [];
    if (!user) throw new RowError(field, 'No user has this e-mail address, phone number or name');
    if (otherUsers.length > 0) {
      throw new RowError(field, 'Several users have this name. Use the e-mail address');
    }
    return user;
  };
}
