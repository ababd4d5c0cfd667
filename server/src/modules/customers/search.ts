import { type Expression, sql, type SqlBool } from 'kysely';
import { buildSearchFilter } from '../../database/search.ts';
import { getPhoneDigits } from '../../utils/phone.ts';

const MIN_SEARCH_DIGIT_COUNT = 3;
// Comparing only this many trailing digits ignores prefixes other than 0, such as 011 and 8.
const NATIONAL_DIGIT_COUNT = 10;

/** False for text such as "AC-2024-001", whose digits must not match a phone number. */
function isPhoneFragment(text: string): boolean {
  const significantDigits = getPhoneDigits(text).replace(/^0+/, '');
  return significantDigits.length >= MIN_SEARCH_DIGIT_COUNT && !/[\p{L}%_]/u.test(text);
}

/**
 * Matches rows whose `foldedTextColumn` contains `searchText`, or whose `foldedPhoneColumn` holds
 * that phone number. Either number may lack the country code.
 */
export function buildTextOrPhoneFilter(
  foldedTextColumn: string,
  foldedPhoneColumn: string,
  searchText: string | undefined,
): Expression<SqlBool> {
  const textFilter = buildSearchFilter(foldedTextColumn, searchText);
  if (!searchText || !isPhoneFragment(searchText)) return textFilter;

  const phone = sql.ref(foldedPhoneColumn);
  return sql<SqlBool>`(
    ${textFilter}
    OR ${phone} LIKE '%' || right(fold_phone(${searchText}), ${NATIONAL_DIGIT_COUNT}) || '%'
    OR ${phone} = ANY (list_phone_suffixes(${searchText}))
  )`;
}
