import { z } from 'zod';
import { buildTextSchema, idSchema, phoneSchema, timestampSchema } from '../../http/schemas.ts';
import { ROLES } from '../auth/permissions.ts';

export const MAX_PASSWORD_LENGTH = 256;

export const passwordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

const rolesSchema = z
  .array(roleSchema)
  .max(ROLES.length)
  .overwrite((roles) => [...new Set(roles)]);

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    phone: z.string(),
    roles: z.array(roleSchema),
    isActive: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const newUserSchema = z
  .object({
    name: buildTextSchema(1, 80),
    email: z.string().trim().toLowerCase().max(254).check(z.email()),
    phone: phoneSchema,
    roles: rolesSchema.min(1),
    password: passwordSchema,
  })
  .meta({ id: 'NewUser' });
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangesSchema = z
  .strictObject({ ...newUserSchema.shape, roles: rolesSchema, isActive: z.boolean() })
  .partial()
  .meta({ id: 'UserChanges' });
export type UserChanges = z.infer<typeof userChangesSchema>;
