// \p{Cf} admits the invisible direction marks that a number copied from Contacts carries.
const PHONE_CHARACTERS_PATTERN = /^[\d\s+()./\p{Pd}\p{Cf}]+$/u;

/** Returns the digits of `phone`, without the international prefix 00. */
export function getPhoneDigits(phone: string): string {
  return phone.normalize('NFKC').replaceAll(/\D/g, '').replace(/^00/, '');
}

/** True if `text` holds 7 to 15 digits and otherwise only separators. */
export function isPhoneNumber(text: string): boolean {
  const digitCount = getPhoneDigits(text).length;
  return (
    PHONE_CHARACTERS_PATTERN.test(text.normalize('NFKC')) && digitCount >= 7 && digitCount <= 15
  );
}
