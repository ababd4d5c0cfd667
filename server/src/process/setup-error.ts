/** A fault in the process's environment. Its message is one line that tells the operator the fix. */
export class SetupError extends Error {}

export function getErrorMessage(error: unknown): string {
  // A host name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join(', ');
  return error instanceof Error ? error.message : String(error);
}

/** Ends the process without a stack trace if `error` is a SetupError, and rethrows it otherwise. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
