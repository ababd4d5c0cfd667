import pg from 'pg';
import { ConflictError } from '../http/problems.ts';

/**
 * Returns a rejection handler that reports the violation of a listed unique constraint as 409.
 *
 * @param fieldsByConstraint Request field names, keyed by constraint name.
 */
export function translateUniqueViolation(
  fieldsByConstraint: Record<string, string>,
): (error: unknown) => never {
  return (error) => {
    const field = error instanceof pg.DatabaseError && fieldsByConstraint[error.constraint ?? ''];
    if (!field) throw error;

    const message = `${field} is already in use`;
    throw new ConflictError('duplicate_value', message, [{ path: field, message }]);
  };
}
