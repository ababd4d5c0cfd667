import * as Yup from 'yup';
import { formatNumber } from './numbers';

/** A Yup schema for a text field, which is trimmed before its length is checked. */
export function buildTextSchema(maxLength: number): Yup.StringSchema {
  return Yup.string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}
