import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.ts';

export const stockCategorySchema = z
  .enum(['machine', 'tank', 'dryer', 'filter', 'drain'])
  .meta({ id: 'StockCategory' });
export type StockCategory = z.infer<typeof stockCategorySchema>;

const stockQuantitiesSchema = z
  .object({ direct: z.int(), distributor: z.int(), public: z.int() })
  .meta({ id: 'StockQuantities' });

const stockItemSchema = z
  .object({
    id: idSchema,
    category: stockCategorySchema,
    model: z.string(),
    ...stockQuantitiesSchema.shape,
  })
  .meta({ id: 'StockItem' });

export const stockSchema = z
  .object({
    items: z.array(stockItemSchema).describe('In natural order: PM-75 before PM-110'),
    nextCursor: z.string().nullable(),
    totals: stockQuantitiesSchema,
    loadedAt: timestampSchema.nullable().describe('The last import; null before the first'),
  })
  .meta({ id: 'Stock' });
export type Stock = z.infer<typeof stockSchema>;
