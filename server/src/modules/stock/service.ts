import type { Context } from '../../context.ts';
import type { Stock, StockCategory, StockQuantities } from './schemas.ts';

const naturalOrder = new Intl.Collator('en', { numeric: true });

function sumChannel(items: StockQuantities[], channel: keyof StockQuantities): number {
  return items.reduce((total, item) => total + item[channel], 0);
}

/** Not paginated: there is one row per model, and the app filters them without a connection. */
export async function getStock({ database }: Context, categories: StockCategory[]): Promise<Stock> {
  const rows = await database
    .selectFrom('stockItems')
    .selectAll()
    .where('category', 'in', categories)
    .orderBy('loadedAt', 'desc')
    .execute();

  return {
    items: rows
      .map(({ loadedAt, ...item }) => item)
      .sort((a, b) => naturalOrder.compare(a.model, b.model)),
    totals: {
      direct: sumChannel(rows, 'direct'),
      distributor: sumChannel(rows, 'distributor'),
      public: sumChannel(rows, 'public'),
    },
    loadedAt: rows[0]?.loadedAt ?? null,
  };
}
