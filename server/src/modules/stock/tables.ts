import type { Generated, GeneratedAlways } from 'kysely';
import type { StockCategory } from './schemas.ts';

export type StockTables = {
  stockItems: {
    id: Generated<string>;
    category: StockCategory;
    model: string;
    direct: Generated<number>;
    distributor: Generated<number>;
    public: Generated<number>;
    loadedAt: GeneratedAlways<string>;
  };
};
