import { getPhoneDigits, isPhoneNumber } from '../../utils/phone.ts';

/** Converts a typed phone number or e-mail address to its stored form. */
export function normalizeIdentifier(identifier: string): string {
  if (isPhoneNumber(identifier)) return getPhoneDigits(identifier);
  return identifier.normalize('NFKC').replaceAll(/\s/g, '').toLowerCase();
}
