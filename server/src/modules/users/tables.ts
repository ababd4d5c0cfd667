import type { Generated } from 'kysely';
import type { Role } from '../auth/permissions.ts';

export type UserTables = {
  users: {
    id: Generated<string>;
    name: string;
    email: string;
    phone: string;
    phoneDigits: string;
    roles: Role[];
    passwordHash: string;
    isActive: Generated<boolean>;
    createdAt: Generated<string>;
  };
};
