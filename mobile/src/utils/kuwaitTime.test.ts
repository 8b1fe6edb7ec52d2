import { formatAge, formatClockTime, getKuwaitDay, shiftMonth } from './kuwaitTime';

it('puts 22:00 UTC on 31 January in February', () => {
  expect(getKuwaitDay('2027-01-31T22:00:00Z')).toBe('2027-02-01');
});

it.each([
  ['2027-01-15T21:05:00Z', '12:05 AM'],
  ['2027-01-15T09:00:00Z', '12:00 PM'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(formatClockTime(timestamp)).toBe(expectedText);
});

it('shifts a month across the end of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it.each([
  [-5, 'just now'],
  [120, '2 min ago'],
  [3_600, '1 hour ago'],
])('formats an age of %d seconds as %s', (secondCount, expectedText) => {
  expect(formatAge(0, secondCount * 1000)).toBe(expectedText);
});
