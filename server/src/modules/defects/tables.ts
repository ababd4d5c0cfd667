import type { GeneratedAlways, JSONColumnType } from 'kysely';
import type { Media } from '../media/schemas.ts';

export type DefectTables = {
  defects: {
    id: string;
    deviceId: string;
    authorId: string;
    description: string;
    media: JSONColumnType<Media[]>;
    createdAt: string;
    searchText: GeneratedAlways<string>;
  };
};
