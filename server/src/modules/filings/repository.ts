import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import { foldText } from '../../database/search.ts';
import type { Tables } from '../../database/tables.ts';
import type { Filing, FilingListQuery, NewFiling } from './schemas.ts';

export type FilingOutcome = Pick<Filing, 'status'> &
  Partial<Pick<Filing, 'customerId' | 'rejectionReason'>>;

function selectFilings(database: Database): SelectQueryBuilder<Tables, 'filings', Filing> {
  return database
    .selectFrom('filings')
    .innerJoin('users', 'users.id', 'filings.userId')
    .leftJoin('customers', (join) =>
      join
        .onRef('customers.id', '=', 'filings.customerId')
        .onRef('customers.ownerUserId', '=', 'filings.userId'),
    )
    .select([
      'filings.id',
      'filings.userId',
      'users.name as userName',
      'filings.company',
      'filings.contact',
      'filings.phone',
      'filings.region',
      'filings.note',
      'filings.status',
      'filings.rejectionReason',
      'customers.id as customerId',
      'filings.createdAt',
      'filings.reviewedAt',
    ]);
}

/** Lists the filings of all users unless `query.userId` is set. */
export function listFilings(database: Database, query: FilingListQuery): Promise<Page<Filing>> {
  return fetchPage(
    selectFilings(database)
      .where(buildOptionalFilter('filings.userId', query.userId))
      .where(buildOptionalFilter('filings.status', query.status)),
    {
      direction: 'desc',
      columns: ['filings.createdAt', 'filings.id'],
      getValues: (filing) => [filing.createdAt, filing.id],
    },
    query,
  );
}

export function findFiling(database: Database, id: string): Promise<Filing | undefined> {
  return selectFilings(database).where('filings.id', '=', id).executeTakeFirst();
}

/** Blocks other reviews of the filing until `transaction` ends. */
export async function lockFiling(transaction: Database, id: string): Promise<void> {
  await transaction.selectFrom('filings').select('id').where('id', '=', id).forUpdate().execute();
}

/** Blocks other filings of `company` until `transaction` ends. A first filing has no row to lock. */
export async function lockCompanyName(transaction: Database, company: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${foldText(company)}, 0))`.execute(
    transaction,
  );
}

/** True if a customer, or a filing of any status, has the name `company`. */
export async function isKnownCompany(database: Database, company: string): Promise<boolean> {
  const foldedName = foldText(company);
  const match = await database
    .selectFrom('customers')
    .select('id')
    .where('foldedName', '=', foldedName)
    .unionAll(database.selectFrom('filings').select('id').where('foldedCompany', '=', foldedName))
    .limit(1)
    .executeTakeFirst();
  return match !== undefined;
}

export async function insertFiling(
  database: Database,
  values: NewFiling & Pick<Filing, 'userId' | 'status'>,
): Promise<void> {
  await database.insertInto('filings').values(values).execute();
}

/** Returns the id of the filer's new customer, or undefined if a customer has that name. */
export async function insertFiledCustomer(
  database: Database,
  filing: Filing,
): Promise<string | undefined> {
  const customer = await database
    .insertInto('customers')
    .values({
      companyName: filing.company,
      contactPhone: filing.phone,
      region: filing.region || null,
      ownerUserId: filing.userId,
    })
    .onConflict((conflict) => conflict.column('foldedName').doNothing())
    .returning('id')
    .executeTakeFirst();
  return customer?.id;
}

export async function recordOutcome(
  database: Database,
  id: string,
  outcome: FilingOutcome,
): Promise<void> {
  await database
    .updateTable('filings')
    .set({ ...outcome, reviewedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();
}
