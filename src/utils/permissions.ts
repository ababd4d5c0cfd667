import type { CurrentUser, Permission } from '../types/api';

/** Keeps the items whose `permission` is absent or held by `user`. */
export function filterPermitted<Item extends { permission?: Permission }>(
  items: Item[],
  user: CurrentUser,
): Item[] {
  return items.filter(({ permission }) => !permission || user.permissions.includes(permission));
}
