// Includes the dashes and invisible direction marks that a number copied from Contacts carries.
const PHONE_CHARACTERS_PATTERN = /^[\d\s+()./\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]+$/;
const MIN_SEARCH_DIGIT_COUNT = 3;

/** True if `text` holds 7 to 15 digits, not counting the prefix 00, and otherwise only separators. */
export function isPhoneNumber(text: string): boolean {
  const normalizedText = text.normalize('NFKC');
  const digitCount = normalizedText.replace(/\D/g, '').replace(/^00/, '').length;
  return PHONE_CHARACTERS_PATTERN.test(normalizedText) && digitCount >= 7 && digitCount <= 15;
}

/** Returns the digits of `phone` without an international or trunk prefix. */
function foldPhone(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(/\(0\)|\D/g, '')
    .replace(/^0+/, '');
}

/** True if `searchText` is a part of `phone`. Either number may lack the country code. */
export function matchesPhoneSearch(phone: string | null, searchText: string): boolean {
  if (phone === null || !PHONE_CHARACTERS_PATTERN.test(searchText.normalize('NFKC'))) return false;

  const digits = foldPhone(phone);
  const searchDigits = foldPhone(searchText);
  if (searchDigits.length < MIN_SEARCH_DIGIT_COUNT) return false;
  return digits.includes(searchDigits) || searchDigits.endsWith(digits);
}
