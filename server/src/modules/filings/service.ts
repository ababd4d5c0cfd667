import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { writeOnce } from '../../database/idempotency.ts';
import { ConflictError, NotFoundError } from '../../http/problems.ts';
import type { User } from '../users/schemas.ts';
import { assertAssignableUser } from '../users/service.ts';
import { notifyFiler } from './notifications.ts';
import {
  type FilingOutcome,
  findFiling,
  insertFiledCustomer,
  insertFiling,
  isKnownCompany,
  lockCompanyName,
  lockFiling,
  recordOutcome,
} from './repository.ts';
import type { Filing, FilingRejection, NewFiling } from './schemas.ts';

async function getFiling(database: Database, id: string): Promise<Filing> {
  const filing = await findFiling(database, id);
  if (!filing) throw new NotFoundError('Filing', id);
  return filing;
}

export async function createFiling(
  { database }: Context,
  user: User,
  input: NewFiling,
): Promise<Filing> {
  const request = { id: input.id, userId: user.id, content: input };
  await writeOnce(database, request, async (transaction) => {
    await lockCompanyName(transaction, input.company);
    const status = (await isKnownCompany(transaction, input.company)) ? 'duplicate' : 'submitted';
    await insertFiling(transaction, { ...input, userId: user.id, status });
  });
  return getFiling(database, input.id);
}

/**
 * Stores the outcome of a submitted filing and notifies the filer, in one transaction. A filing
 * that already has `requestedStatus` is returned unchanged.
 *
 * @throws ConflictError if the filing has another final status.
 */
function reviewFiling(
  database: Database,
  id: string,
  requestedStatus: 'approved' | 'rejected',
  getOutcome: (transaction: Database, filing: Filing) => FilingOutcome | Promise<FilingOutcome>,
): Promise<Filing> {
  return database.transaction().execute(async (transaction) => {
    await lockFiling(transaction, id);
    const filing = await getFiling(transaction, id);
    if (filing.status === requestedStatus) return filing;
    if (filing.status !== 'submitted') {
      const detail = `Filing ${id} has the status ${filing.status}; expected submitted`;
      throw new ConflictError('filing_not_submitted', detail);
    }

    await recordOutcome(transaction, id, await getOutcome(transaction, filing));
    const reviewedFiling = await getFiling(transaction, id);
    await notifyFiler(transaction, reviewedFiling);
    return reviewedFiling;
  });
}

/** The filing becomes `duplicate` instead if its company became a customer after it was filed. */
export function approveFiling({ database }: Context, id: string): Promise<Filing> {
  return reviewFiling(database, id, 'approved', async (transaction, filing) => {
    await assertAssignableUser(transaction, filing.userId, 'sales', 'userId');
    const customerId = await insertFiledCustomer(transaction, filing);
    return customerId === undefined ? { status: 'duplicate' } : { status: 'approved', customerId };
  });
}

export function rejectFiling(
  { database }: Context,
  id: string,
  { reason }: FilingRejection,
): Promise<Filing> {
  return reviewFiling(database, id, 'rejected', () => ({
    status: 'rejected',
    rejectionReason: reason,
  }));
}
