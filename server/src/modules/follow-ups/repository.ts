import type { ExpressionBuilder, NotNull, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type { DueFollowUp, FollowUp, NewFollowUp } from './schemas.ts';

/** Selects the follow-ups of the customers that `user` may read, whoever wrote them. */
function selectFollowUps(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'followUps', FollowUp> {
  return database
    .selectFrom('followUps')
    .innerJoin('users', 'users.id', 'followUps.userId')
    .selectAll('followUps')
    .select('users.name as userName')
    .where(buildScopeFilter(user, 'customers.manage', 'followUps.customerId'));
}

export function listFollowUpRows(
  database: Database,
  user: User,
  customerId: string,
  query: PageQuery,
): Promise<Page<FollowUp>> {
  return fetchPage(
    selectFollowUps(database, user).where('followUps.customerId', '=', customerId),
    {
      direction: 'desc',
      columns: ['followUps.date', 'followUps.createdAt', 'followUps.id'],
      getValues: (followUp) => [followUp.date, followUp.createdAt, followUp.id],
    },
    query,
  );
}

export function findFollowUp(
  database: Database,
  user: User,
  id: string,
): Promise<FollowUp | undefined> {
  return selectFollowUps(database, user).where('followUps.id', '=', id).executeTakeFirst();
}

export async function insertFollowUp(
  database: Database,
  values: NewFollowUp & Pick<FollowUp, 'customerId' | 'userId'>,
): Promise<void> {
  await database.insertInto('followUps').values(values).execute();
}

/** A subquery for the latest follow-up of the outer query's customer. */
export function selectLatestFollowUp(
  builder: ExpressionBuilder<Tables, 'customers'>,
): SelectQueryBuilder<Tables, 'customers' | 'followUps', object> {
  return builder
    .selectFrom('followUps')
    .whereRef('followUps.customerId', '=', 'customers.id')
    .orderBy('followUps.date', 'desc')
    .orderBy('followUps.createdAt', 'desc')
    .orderBy('followUps.id', 'desc')
    .limit(1);
}

/**
 * Selects each customer's latest follow-up if its `nextDate` is on or before `today`. These are
 * the owner's reminders, so an administrator also gets only the customers assigned to them.
 */
export function selectDueFollowUps(
  database: Database,
  user: User,
  today: string,
): SelectQueryBuilder<Tables, 'customers', DueFollowUp> {
  return database
    .selectFrom('customers')
    .innerJoinLateral(
      (builder) => selectLatestFollowUp(builder).selectAll('followUps').as('followUps'),
      (join) => join.onTrue(),
    )
    .select([
      'followUps.id',
      'followUps.customerId',
      'customers.companyName',
      'customers.contactPhone',
      'followUps.note',
      'followUps.nextDate',
    ])
    .where(buildScopeFilter(user, 'customers.manage', 'customers.id'))
    .where('customers.ownerUserId', '=', user.id)
    .where('followUps.nextDate', '<=', today)
    .$narrowType<{ nextDate: NotNull }>();
}

/** Lists the `limit` due follow-ups with the earliest `nextDate`, and counts all that are due. */
export async function listDueFollowUps(
  database: Database,
  user: User,
  today: string,
  limit: number,
): Promise<{ followUps: DueFollowUp[]; dueCount: number }> {
  const rows = await selectDueFollowUps(database, user, today)
    .select(({ fn }) => fn.countAll<number>().over().as('dueCount'))
    .orderBy('nextDate')
    .orderBy('customers.foldedName')
    .limit(limit)
    .execute();
  return {
    followUps: rows.map(({ dueCount, ...followUp }) => followUp),
    dueCount: rows[0]?.dueCount ?? 0,
  };
}
