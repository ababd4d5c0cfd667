import { ApiError } from '../services/apiError';

/** Describes the cause of a failed request or save in the user's words. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'Something went wrong on this phone. Check that it has free storage and try again.';
  }
  if (error.kind === 'network') return "Can't reach the server. Check your connection.";
  if (error.kind === 'timeout') return 'The server is taking too long to answer.';
  if (error.status >= 500) return 'The server has a problem. Try again in a moment.';
  if (error.kind === 'unexpected_response') {
    return "This network didn't reach the server. It may need a Wi-Fi sign-in.";
  }

  switch (error.status) {
    case 401:
      return 'Your session has ended. Sign in again.';
    case 403:
      return "Your role doesn't include this. Ask your administrator.";
    case 404:
      return 'This record no longer exists, or you no longer have access to it.';
    case 409:
      return 'This conflicts with a record that is already on the server.';
    case 413:
      return 'This is too large for the server to accept.';
    case 429:
      return 'Too many attempts. Wait a few minutes and try again.';
    default:
      return "The server didn't accept some of the details. Check them and try again.";
  }
}
