import { formatCompactCount, formatNumber, parseNumberInput } from '../../src/utils/numbers';

it.each([
  ['0,8', 0.8],
  ['7,5', 7.5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  [' 4000 ', 4000],
  ['4\u202F000', 4000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,000,000', 1_000_000],
  ['−380', -380],
  ['７．５', 7.5],
])('parses "%s" as %d', (input, value) => {
  expect(parseNumberInput(input)).toEqual({ kind: 'number', value });
});

it.each(['4,000', '4.000'])('names both readings of the ambiguous "%s"', (input) => {
  expect(parseNumberInput(input)).toEqual({
    kind: 'invalid',
    message: 'Type 4000 for thousands, or 4',
  });
});

it.each(['7,5,1', '7 5', '1e3', '0x10', '.', 'seven'])('rejects "%s"', (input) => {
  expect(parseNumberInput(input).kind).toBe('invalid');
});

it('treats empty input as missing', () => {
  expect(parseNumberInput('  ')).toEqual({ kind: 'missing' });
});

it('formats a value that rounds to zero without a sign', () => {
  expect(formatNumber(-0.02, 1)).toBe('0.0');
});

it.each([
  [999, '999'],
  [1000, '1k'],
  [9876, '9.8k'],
  [99_999, '99k'],
  [1_250_000, '1.2M'],
])('abbreviates the count %d as %s', (count, expectedText) => {
  expect(formatCompactCount(count)).toBe(expectedText);
});
