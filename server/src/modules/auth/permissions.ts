export const ROLES = ['engineer', 'sales', 'inspector', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** `own` limits a permission to the customers whose `ownerUserId` is the user. */
export type Scope = 'all' | 'own';

export const PERMISSIONS = [
  'devices.read',
  'devices.commission',
  'nearby.read',
  'alerts.read',
  'alerts.acknowledge',
  'reports.read',
  'reports.write',
  'orders.read',
  'orders.write',
  'defects.read',
  'defects.write',
  'quality.read',
  'quality.write',
  'media.upload',
  'machineStock.read',
  'postTreatmentStock.read',
  'customers.manage',
  'filings.manage',
  'admin',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** The role and scope table. `admin` holds every permission with scope `all`. */
const GRANTS: Record<Permission, Partial<Record<Role, Scope>>> = {
  'devices.read': { engineer: 'all', sales: 'own', inspector: 'all' },
  'devices.commission': { engineer: 'all' },
  'nearby.read': { engineer: 'all', sales: 'own' },
  'alerts.read': { engineer: 'all', sales: 'own' },
  'alerts.acknowledge': { engineer: 'all' },
  'reports.read': { engineer: 'all', sales: 'own' },
  'reports.write': { engineer: 'all' },
  'orders.read': { engineer: 'all', sales: 'own' },
  'orders.write': { engineer: 'all' },
  'defects.read': { engineer: 'all', inspector: 'all' },
  'defects.write': { engineer: 'all', inspector: 'all' },
  'quality.read': { engineer: 'all', inspector: 'all' },
  'quality.write': { inspector: 'all' },
  'media.upload': { engineer: 'all', inspector: 'all' },
  'machineStock.read': { sales: 'all' },
  'postTreatmentStock.read': { engineer: 'all', sales: 'all' },
  'customers.manage': { sales: 'own' },
  'filings.manage': { sales: 'own' },
  admin: {},
};

/** Returns the widest scope in which `roles` hold `permission`, or null if they lack it. */
export function getScope(roles: Role[], permission: Permission): Scope | null {
  const scopes = roles.map((role) => (role === 'admin' ? 'all' : GRANTS[permission][role]));
  if (scopes.includes('all')) return 'all';
  return scopes.includes('own') ? 'own' : null;
}

export function hasPermission(roles: Role[], permission: Permission): boolean {
  return getScope(roles, permission) !== null;
}

export function listPermissions(roles: Role[]): Permission[] {
  return PERMISSIONS.filter((permission) => hasPermission(roles, permission));
}
