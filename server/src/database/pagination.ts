import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { ValidationError } from '../http/problems.ts';

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type PageQuery = { cursor?: string; limit: number };

type SortValue = string | number;

/** A total order: the last column must be unique, and no column may be null. */
export type SortOrder<Row> = {
  direction: 'asc' | 'desc';
  columns: string[];
  /** Returns the row's values for `columns`, in the same order. */
  getValues: (row: Row) => SortValue[];
};

const cursorSchema = z.array(z.union([z.string(), z.number()]));

export function encodeCursor(values: SortValue[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function decodeCursor(cursor: string, columnCount: number): SortValue[] {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return cursorSchema.length(columnCount).parse(JSON.parse(json));
  } catch {
    throw new ValidationError([{ path: 'cursor', message: 'Expected a nextCursor of this list' }]);
  }
}

/** Executes `query` for one keyset-paginated page. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: SortOrder<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = order.columns.map((column) => sql.ref(column));
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) pageQuery = pageQuery.orderBy(column, order.direction);

  if (cursor !== undefined) {
    const operator = order.direction === 'asc' ? sql`>` : sql`<`;
    const values = sql.join(decodeCursor(cursor, columns.length));
    pageQuery = pageQuery.where(sql<SqlBool>`(${sql.join(columns)}) ${operator} (${values})`);
  }

  const rows: Row[] = await pageQuery.execute();
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(order.getValues(lastItem)) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
