import Table from 'cli-table3';
import type { Page } from '../database/pagination.ts';

const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}]/gu;

/** Returns `text` on one line, with the characters that a terminal would interpret spelled out. */
function escapeForTerminal(text: string): string {
  return text
    .replaceAll(/[\t\n\r]+/g, ' ')
    .replaceAll(
      UNSAFE_CHARACTER_PATTERN,
      (character) => `\\u{${character.charCodeAt(0).toString(16)}}`,
    );
}

export function printLine(text: string): void {
  console.log(escapeForTerminal(text));
}

export function printErrorLine(text: string): void {
  console.error(escapeForTerminal(text));
}

/** @param formatRow Returns an item's cells, keyed by column title. */
export function printTable<Item>(
  { items, nextCursor }: Page<Item>,
  formatRow: (item: Item) => Record<string, string | null>,
): void {
  const rows = items.map(formatRow);
  const [firstRow] = rows;
  if (!firstRow) return printLine('No records.');

  const table = new Table({
    head: Object.keys(firstRow),
    style: { head: [], border: [], compact: true },
  });
  for (const row of rows)
    table.push(Object.values(row).map((cell) => escapeForTerminal(cell ?? '')));
  console.log(table.toString());
  if (nextCursor) printLine(`Showing the first ${rows.length}. Raise --limit to see more.`);
}

/** Returns the YYYY-MM-DD date of `timestamp` in `timeZone`. */
export function formatLocalDate(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleDateString('sv', { timeZone });
}
