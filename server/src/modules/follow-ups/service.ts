import type { Context } from '../../context.ts';
import { writeOnce } from '../../database/idempotency.ts';
import type { Page, PageQuery } from '../../database/pagination.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { addDays, getToday } from '../../utils/dates.ts';
import { getCustomer } from '../customers/service.ts';
import type { User } from '../users/schemas.ts';
import { findFollowUp, insertFollowUp, listFollowUpRows } from './repository.ts';
import type { FollowUp, NewFollowUp } from './schemas.ts';

export async function listFollowUps(
  context: Context,
  user: User,
  customerId: string,
  query: PageQuery,
): Promise<Page<FollowUp>> {
  await getCustomer(context, user, customerId);
  return listFollowUpRows(context.database, user, customerId, query);
}

/** A follow-up dated in the future would stay the latest one and hide every later reminder. */
function validateDate(date: string, timeZone: string): void {
  // The phone's time zone can be a day ahead of the server's.
  const latestDate = addDays(getToday(timeZone), 1);
  if (date <= latestDate) return;

  throw new ValidationError([
    { path: 'date', message: `Expected a date on or before ${latestDate}` },
  ]);
}

export async function createFollowUp(
  context: Context,
  user: User,
  customerId: string,
  input: NewFollowUp,
): Promise<FollowUp> {
  await getCustomer(context, user, customerId);
  validateDate(input.date, context.config.timeZone);

  const content = { ...input, customerId, userId: user.id };
  await writeOnce(context.database, { id: input.id, userId: user.id, content }, (transaction) =>
    insertFollowUp(transaction, content),
  );

  const followUp = await findFollowUp(context.database, user, input.id);
  if (!followUp) throw new NotFoundError('Customer', customerId);
  return followUp;
}
