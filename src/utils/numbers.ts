import * as Yup from 'yup';

type ParsedNumber =
  { kind: 'number'; value: number } | { kind: 'missing' } | { kind: 'invalid'; message: string };

// "4,000" and "4.000" each mean 4 in one region and 4000 in another.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}(,\d{3}|\.000)$/;

const NOTATIONS = [
  { pattern: /^-?(\d+[.,]?\d*|[.,]\d+)$/, groupSeparator: '' },
  { pattern: /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/, groupSeparator: ',' },
  { pattern: /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/, groupSeparator: '.' },
  { pattern: /^-?[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/, groupSeparator: ' ' },
];

/** Parses a typed number. Both "." and "," are accepted as the decimal separator. */
export function parseNumberInput(input: string): ParsedNumber {
  const text = input.normalize('NFKC').replace('−', '-').trim();
  if (text === '') return { kind: 'missing' };

  if (AMBIGUOUS_PATTERN.test(text)) {
    const integerText = text.replace(/[.,]/, '');
    const decimalText = text.endsWith('0') ? text.replace(/[.,]?0+$/, '') : `${text}0`;
    return { kind: 'invalid', message: `Type ${integerText} for thousands, or ${decimalText}` };
  }

  const notation = NOTATIONS.find(({ pattern }) => pattern.test(text));
  const value = Number(notation && text.replaceAll(notation.groupSeparator, '').replace(',', '.'));
  if (!Number.isFinite(value)) return { kind: 'invalid', message: 'Enter a number, such as 7.5' };
  return { kind: 'number', value };
}

/** A Yup schema for a text field that holds a number. `cast` yields the number. */
export function buildNumberInputSchema(): Yup.NumberSchema {
  return Yup.number()
    .transform((_value, input) => {
      const parsed = parseNumberInput(String(input ?? ''));
      if (parsed.kind === 'missing') return undefined;
      return parsed.kind === 'number' ? parsed.value : NaN;
    })
    .typeError(({ originalValue }) => {
      const parsed = parseNumberInput(String(originalValue));
      return parsed.kind === 'invalid' ? parsed.message : 'Enter a number';
    });
}

// Constructing an Intl.NumberFormat is slow on Hermes, so each precision is built once.
const numberFormats = new Map<number, Intl.NumberFormat>();

/** Formats with thousands separators and exactly `decimalCount` decimals: "8,412.0". */
export function formatNumber(value: number, decimalCount = 0): string {
  const format =
    numberFormats.get(decimalCount) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  numberFormats.set(decimalCount, format);
  // A small negative value would otherwise print as "-0.0".
  return format.format(value).replace(/^-(?=[0.]+$)/, '');
}

/** "999", "9.8k", "98k" or "1.2M". Rounds down, so that 99,999 of 100,000 does not read as all. */
export function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);

  const [value, suffix] = count < 1_000_000 ? [count / 1000, 'k'] : [count / 1_000_000, 'M'];
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${suffix}`;
}

/** "1 compressor", "120 compressors" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Online 112", or "Online" while the count is unknown */
export function appendCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${formatNumber(count)}`;
}
