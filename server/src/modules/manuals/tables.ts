import type { Generated } from 'kysely';

export type ManualTables = {
  manuals: {
    id: Generated<string>;
    model: string;
    title: string;
    sizeBytes: number;
    createdAt: Generated<string>;
  };
};
