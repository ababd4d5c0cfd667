import { createContext, use } from 'react';
import type { OfflineQueue } from '../sync/queue/offlineQueue';
import type { CurrentUser, Permission } from '../types/api';

type Account = { user: CurrentUser; queue: OfflineQueue };

/** Provided to every screen except Sign-in. */
export const AccountContext = createContext<Account | null>(null);

function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useCurrentUser(): CurrentUser {
  return useAccount().user;
}

export function usePermission(permission: Permission): boolean {
  return useCurrentUser().permissions.includes(permission);
}

export function useOfflineQueue(): OfflineQueue {
  return useAccount().queue;
}
