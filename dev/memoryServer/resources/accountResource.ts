import { listPermissions } from '../../../server/src/modules/auth/permissions';
import type { CurrentUser, User } from '../../../src/types/api';
import { getById, ProblemResponse } from '../responses';
import type { MemoryResource } from '../types';

type Account = User & { password: string; token: string | null };

export type AccountRecords = { accounts: Account[] };

export function buildCurrentUser({ password, token, ...user }: Account): CurrentUser {
  return { ...user, permissions: listPermissions(user.roles) };
}

export function findSessionUser(
  { accounts }: AccountRecords,
  authorization: unknown,
): CurrentUser | undefined {
  const account = accounts.find(
    ({ token }) => token !== null && authorization === `Bearer ${token}`,
  );
  return account && buildCurrentUser(account);
}

export const accountResource: MemoryResource<AccountRecords> = {
  createRecords: () => ({ accounts: [] }),
  handlers: {
    signIn: ({ records, body }) => {
      const account = records.accounts.find(({ email, phone }) =>
        [email, phone].includes(body.identifier),
      );
      if (account?.password !== body.password)
        throw new ProblemResponse(401, 'invalid_credentials');
      account.token = crypto.randomUUID();
      return { token: account.token, user: buildCurrentUser(account) };
    },
    signOut: ({ records, user }) => {
      getById(records.accounts, user.id).token = null;
    },
    getCurrentUser: ({ user }) => user,
    changePassword: ({ records, user, body }) => {
      const account = getById(records.accounts, user.id);
      if (account.password !== body.currentPassword)
        throw new ProblemResponse(422, 'incorrect_password');
      account.password = body.newPassword;
    },
  },
};
