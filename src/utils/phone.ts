// Includes the dashes and invisible direction marks that a number copied from Contacts carries.
const PHONE_CHARACTERS_PATTERN = /^[\d\s+()./\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]+$/;

/** True if `text` holds 7 to 15 digits, not counting the prefix 00, and otherwise only separators. */
export function isPhoneNumber(text: string): boolean {
  const normalizedText = text.normalize('NFKC');
  const digitCount = normalizedText.replace(/\D/g, '').replace(/^00/, '').length;
  return PHONE_CHARACTERS_PATTERN.test(normalizedText) && digitCount >= 7 && digitCount <= 15;
}
