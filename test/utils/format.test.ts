import { formatCount, formatDuration, formatRelativeTime } from '../../src/utils/format';

it.each([
  [9_999, '9,999'],
  [12_480, '12.4K'],
  [999_999, '999K'],
  [1_250_000, '1.2M'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

it.each([
  [7.9, '0:07'],
  [60, '1:00'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  ['2027-03-20T12:05:00', 'now'],
  ['2027-03-20T11:01:00', '59m'],
  ['2027-03-19T12:30:00', '23h'],
  ['2027-03-17T12:00:00', '3d'],
  ['2027-02-01T12:00:00', '1 Feb'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
])('formats %s as "%s" at noon on 20 March 2027', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-03-20T12:00:00'))).toBe(expected);
});
