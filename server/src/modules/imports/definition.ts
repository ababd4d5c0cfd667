import type { Insertable, Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';
import type { CellParserFactory } from './cells/types.ts';
import type { ExpectedColumn } from './files/header.ts';
import type { ImportOptions } from './schemas.ts';

export type Column = Pick<ExpectedColumn, 'aliases'> & {
  createParser: CellParserFactory;
  /** The value of a blank cell. Without it, a blank cell keeps the stored value. */
  blankValue?: number;
};

export type ImportContext = { transaction: Database; timeZone: string; options: ImportOptions };

/** A SQL function that yields the form in which the database compares a key. */
export type FoldFunction = 'fold_text' | 'fold_fault_code';

/** A value that may occur in only one row of a file. */
export type UniqueKey<Row> = {
  /** The field at which a duplicate is reported. */
  field: keyof Row & string;
  getValue: (row: Row) => string | undefined;
  /** Values are compared exactly if this is absent. */
  foldFunction?: FoldFunction;
};

/** An update holds the stored value of the key column. Its undefined values keep the stored ones. */
export type Write<TableName extends keyof Tables> =
  { insert: Insertable<Tables[TableName]> } | { update: Updateable<Tables[TableName]> };

export type WriteTarget<TableName extends keyof Tables> = {
  table: TableName;
  keyColumn: keyof Tables[TableName] & string;
  /** Columns that an update may raise but not lower. */
  monotonicColumns?: string[];
  /** Set if a trigger must see the updates that change no value. */
  writesUnchangedRows?: boolean;
};

/** Everything that is particular to one kind of import. */
export type ImportDefinition<Row, TableName extends keyof Tables> = {
  /** A field that is not optional here is a required column. */
  rowSchema: z.ZodObject<Record<string, z.ZodType>> & z.ZodType<Row>;
  columns: Record<keyof Row, Column>;
  uniqueKeys: UniqueKey<Row>[];
  target: WriteTarget<TableName>;
  /** Loads what `rows` refer to, and returns a function that maps a row or throws a RowError. */
  prepareBatch: (context: ImportContext, rows: Row[]) => Promise<(row: Row) => Write<TableName>>;
  /** Runs in the import's transaction, after the last batch. */
  finish?: (context: ImportContext) => Promise<void>;
};
