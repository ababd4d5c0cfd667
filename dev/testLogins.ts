import type { NewUser } from '../src/types/api';

const password = 'plenum-demo';

/** The accounts of the demo database, plenum_dev. No other database holds them. */
export const TEST_LOGINS = {
  engineer: {
    name: 'Mei Lin',
    email: 'engineer@example.com',
    phone: '+86 512 5550 0101',
    roles: ['engineer'],
    password,
  },
  secondEngineer: {
    name: 'Tomás Reyes',
    email: 'engineer2@example.com',
    phone: '+86 512 5550 0102',
    roles: ['engineer'],
    password,
  },
  sales: {
    name: 'Daniel Okafor',
    email: 'sales@example.com',
    phone: '+86 512 5550 0103',
    roles: ['sales'],
    password,
  },
  secondSales: {
    name: 'Priya Nair',
    email: 'sales2@example.com',
    phone: '+86 512 5550 0104',
    roles: ['sales'],
    password,
  },
  inspector: {
    name: 'Hana Novak',
    email: 'inspector@example.com',
    phone: '+86 512 5550 0105',
    roles: ['inspector'],
    password,
  },
  admin: {
    name: 'Alex Chen',
    email: 'admin@example.com',
    phone: '+86 512 5550 0100',
    roles: ['admin'],
    password,
  },
} satisfies Record<string, NewUser>;

export type LoginName = keyof typeof TEST_LOGINS;
