import type { Generated } from 'kysely';
import type { Permission } from '../auth/permissions.ts';
import type { MediaKind } from './schemas.ts';

export type MediaTables = {
  media: {
    id: string;
    uploaderId: string;
    kind: MediaKind;
    mediaType: string;
    durationSeconds: number | null;
    readPermission: Permission | null;
    uploadedAt: Generated<string>;
  };
};
