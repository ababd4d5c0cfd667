import { matchesPhoneSearch } from '../../src/utils/phone';

it.each([
  ['+86 512 5550 1000', '5550-1000'],
  ['+86 512 5550 1000', '0512 5550 1000'],
  ['0512 5550 1000', '+86 512 5550 1000'],
])('matches the number %s by "%s"', (phone, searchText) => {
  expect(matchesPhoneSearch(phone, searchText)).toBe(true);
});

it.each(['AC-5550', '55', '5550 2000'])('does not match a number by "%s"', (searchText) => {
  expect(matchesPhoneSearch('+86 512 5550 1000', searchText)).toBe(false);
});
