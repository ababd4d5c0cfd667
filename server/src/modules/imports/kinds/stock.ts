import { sql } from 'kysely';
import { z } from 'zod';
import { modelNameSchema } from '../../models/schemas.ts';
import { type StockCategory, stockCategorySchema } from '../../stock/schemas.ts';
import { createIntegerParser } from '../cells/numbers.ts';
import { createKeywordParser } from '../cells/text.ts';
import type { Column, ImportDefinition } from '../definition.ts';
import { findByName } from '../lookups.ts';
import { extendColumn, modelColumn } from './shared-columns.ts';

const CATEGORY_ALIASES: Record<StockCategory, string[]> = {
  machine: ['machines', 'whole machine', 'compressor', 'compressors', '整机'],
  tank: ['tanks', 'air tank', 'air tanks', 'receiver', '储气罐'],
  dryer: ['dryers', 'air dryer', '干燥机', '冷干机'],
  filter: ['filters', 'line filter', '过滤器'],
  drain: ['drains', 'electronic drain', 'electronic drains', '排水器'],
};

const quantitySchema = z.int32().min(0).optional();
const rowSchema = z.object({
  category: stockCategorySchema,
  model: modelNameSchema,
  direct: quantitySchema,
  distributor: quantitySchema,
  public: quantitySchema,
});
type StockRow = z.infer<typeof rowSchema>;

/** A stock sheet leaves a cell blank for none, so the previous quantity must not be kept. */
function buildQuantityColumn(aliases: string[]): Column {
  return { aliases, createParser: createIntegerParser, blankValue: 0 };
}

function getStockKey({ category, model }: StockRow): string {
  return `${category} ${model}`;
}

export const stockImport: ImportDefinition<StockRow, 'stockItems'> = {
  rowSchema,
  columns: {
    category: {
      aliases: ['Equipment type', 'Type', '类别'],
      createParser: () => createKeywordParser(CATEGORY_ALIASES),
    },
    model: extendColumn(modelColumn, ['Item', 'Product']),
    direct: buildQuantityColumn(['Direct sale', 'Direct sales', 'Direct stock', '直销']),
    distributor: buildQuantityColumn(['Distributor stock', 'Dealer', '经销']),
    public: buildQuantityColumn(['Public stock', '公共']),
  },
  uniqueKeys: [{ field: 'model', getValue: getStockKey, foldFunction: 'fold_text' }],
  target: { table: 'stockItems', keyColumn: 'id', writesUnchangedRows: true },

  async prepareBatch({ transaction }, rows) {
    const items = await findByName(transaction, rows.map(getStockKey), () =>
      transaction
        .selectFrom('stockItems')
        .select(['id', sql<string>`fold_text(category || ' ' || model)`.as('foldedName')])
        .execute(),
    );

    return (row) => {
      const id = items.get(getStockKey(row))?.id;
      return id ? { update: { ...row, id, model: undefined } } : { insert: row };
    };
  },
};
