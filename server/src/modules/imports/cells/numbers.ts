import { CellError } from '../errors.ts';
import { type Cell, formatCell } from '../files/table.ts';
import { createConventionReader } from './conventions.ts';
import type { CellParser, ColumnContext } from './types.ts';

type DecimalSeparator = NonNullable<ColumnContext['decimalSeparator']>;

/** Groups: sign, integer part with optional thousands separators, fraction, exponent. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^([+-]?)(\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?(e[+-]?\d+)?$/i,
  comma: /^([+-]?)(\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

function getNumberText(cell: Cell): string {
  return formatCell(cell).normalize('NFKC').replace('−', '-');
}

function readNumber(text: string, separator: DecimalSeparator): number | undefined {
  const match = NUMBER_PATTERNS[separator].exec(text);
  if (!match) return undefined;

  const [, sign, integerPart = '', fraction = '0', exponent = ''] = match;
  const digits = integerPart.replaceAll(/\D/g, '');
  if (exponent && digits !== integerPart) return undefined;
  return Number(`${sign}${digits}.${fraction}${exponent}`);
}

function readInteger(text: string, separator: DecimalSeparator): number | undefined {
  const number = readNumber(text, separator);
  return Number.isInteger(number) ? number : undefined;
}

function createParser(
  { cells, decimalSeparator }: ColumnContext,
  read: typeof readNumber,
  invalidMessage: string,
): CellParser {
  const texts = cells.filter((cell) => typeof cell === 'string').map(getNumberText);
  const readText = createConventionReader<DecimalSeparator, number>(texts, {
    conventions: decimalSeparator ? [decimalSeparator] : ['point', 'comma'],
    read,
    invalidMessage,
    ambiguousMessage:
      'The separator is ambiguous: it may mark decimals or thousands. ' +
      'Set the decimalSeparator option to point or comma',
  });
  return (cell) => (typeof cell === 'number' ? cell : readText(getNumberText(cell)));
}

export function createDecimalParser(column: ColumnContext): CellParser {
  const example = column.decimalSeparator === 'comma' ? '7,5' : '7.5';
  return createParser(column, readNumber, `Expected a number without a unit, such as ${example}`);
}

export function createIntegerParser(column: ColumnContext): CellParser {
  return createParser(column, readInteger, 'Expected an integer without a unit');
}

/** Degrees never reach 1000, so the separator in 31.299 always marks decimals. */
export function createDegreesParser(): CellParser {
  return (cell) => {
    const text = getNumberText(cell).replace(',', '.');
    const degrees = readNumber(text, 'point');
    if (degrees === undefined) throw new CellError('Expected decimal degrees, such as -33.865');
    return degrees;
  };
}
