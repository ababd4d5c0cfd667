import type { Context } from '../../context.ts';
import { fetchPage, type PageQuery } from '../../database/pagination.ts';
import type { Stock, StockCategory } from './schemas.ts';

const CHANNELS = ['direct', 'distributor', 'public'] as const;

/** Returns one page of the stock in `categories`, with the totals of all pages. */
export async function getStock(
  { database }: Context,
  categories: StockCategory[],
  query: PageQuery,
): Promise<Stock> {
  const stockItems = database.selectFrom('stockItems').where('category', 'in', categories);

  const page = await fetchPage(
    stockItems.select(['id', 'category', 'model', ...CHANNELS]),
    {
      direction: 'asc',
      columns: ['model', 'category'],
      getValues: (item) => [item.model, item.category],
    },
    query,
  );
  const { loadedAt, ...totals } = await stockItems
    .select((builder) => [
      builder.fn.max<string | null>('loadedAt').as('loadedAt'),
      ...CHANNELS.map((channel) =>
        builder.fn.coalesce(builder.fn.sum<number>(channel), builder.lit(0)).as(channel),
      ),
    ])
    .executeTakeFirstOrThrow();
  return { ...page, totals, loadedAt };
}
