import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { User } from '../users/schemas.ts';
import { findAlert, recordFirstAcknowledgement } from './repository.ts';
import type { Acknowledgement, Alert } from './schemas.ts';

export async function getAlert({ database }: Context, user: User, id: string): Promise<Alert> {
  const alert = await findAlert(database, user, id);
  if (!alert) throw new NotFoundError('Alert', id);
  return alert;
}

export async function acknowledgeAlert(
  context: Context,
  user: User,
  id: string,
  { note }: Acknowledgement,
): Promise<Alert> {
  await recordFirstAcknowledgement(context.database, id, user.id, note);
  return getAlert(context, user, id);
}
