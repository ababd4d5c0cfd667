import { z } from 'zod';
import { buildTextSchema } from '../../http/schemas.ts';
import { MAX_PASSWORD_LENGTH, passwordSchema, userSchema } from '../users/schemas.ts';
import { PERMISSIONS } from './permissions.ts';

const submittedPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z
  .object({ identifier: buildTextSchema(1, 254), password: submittedPasswordSchema })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

export const currentUserSchema = z
  .object({
    ...userSchema.shape,
    permissions: z.array(z.enum(PERMISSIONS).meta({ id: 'Permission' })),
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: submittedPasswordSchema, newPassword: passwordSchema })
  .meta({ id: 'PasswordChange' });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
