import type { Database } from '../../database/connection.ts';
import type { Filing } from './schemas.ts';

function describeOutcome({ status, company, rejectionReason }: Filing): {
  title: string;
  body: string;
} {
  if (status === 'approved') {
    return { title: 'Filing approved', body: `${company} is now one of your customers.` };
  }
  if (status === 'rejected') {
    return { title: 'Filing rejected', body: `${company}: ${rejectionReason}` };
  }
  return { title: 'Filing is a duplicate', body: `${company} is already on record.` };
}

/** Tells the filer the outcome of a reviewed filing. */
export async function notifyFiler(database: Database, filing: Filing): Promise<void> {
  await database
    .insertInto('notifications')
    .values({
      ...describeOutcome(filing),
      userId: filing.userId,
      category: 'filing',
      targetRoute: filing.customerId === null ? '/filings' : `/customers/${filing.customerId}`,
    })
    .execute();
}
