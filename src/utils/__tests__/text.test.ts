import { formatPhone } from '../phone';
import {
  formatCount,
  formatOrdinal,
  getInitials,
  joinDetails,
  normalizeSearchText,
} from '../text';

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [1200, '1,200 days'],
])('formats a count of %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});

it('formats ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatOrdinal)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '21st',
    '113th',
  ]);
});

it.each([
  ['Ben Okafor', 'BO'],
  ['élodie', 'É'],
  [' Ana  de la Cruz ', 'AC'],
  ['O’Neil & "Söhne"', 'OS'],
  ['李 明', '李明'],
  ['', ''],
])('returns the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('skips empty parts when joining details', () => {
  expect(joinDetails('Monthly', null, false, '', '$40 due')).toBe(
    'Monthly · $40 due',
  );
});

it('strips case and diacritics from search text', () => {
  expect(normalizeSearchText(' São Tomé ')).toBe('sao tome');
});

it('formats an E.164 number in groups', () => {
  expect(formatPhone('+14155550132')).toBe('+1 415 555 0132');
});
