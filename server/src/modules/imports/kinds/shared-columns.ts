import { createCodeParser, createLineParser } from '../cells/text.ts';
import type { Column } from '../definition.ts';

export const serialNoColumn: Column = {
  aliases: ['Serial number', 'Serial', 'S/N', 'Machine serial number', '序列号', '出厂编号'],
  createParser: createCodeParser,
};

export const companyNameColumn: Column = {
  aliases: ['Company', 'Customer name', 'Customer', 'Client', '公司名称', '客户名称', '客户'],
  createParser: createLineParser,
};

export const modelColumn: Column = {
  aliases: ['Model name', 'Model number', 'Model no', '型号'],
  createParser: createCodeParser,
};

/** Returns `column` with further aliases, which rank below its own. */
export function extendColumn(column: Column, aliases: string[]): Column {
  return { ...column, aliases: [...column.aliases, ...aliases] };
}
