import { formatSeparator, needsSeparator } from '../../src/utils/messages';

it.each([
  ['2026-03-11T09:32', 'Today 9:32'],
  ['2026-03-10T23:59', 'Yesterday 23:59'],
  ['2026-03-05T18:05', 'Thursday 18:05'],
  ['2026-03-04T18:05', '4 Mar, 18:05'],
  ['2025-12-31T00:00', '31 Dec 2025, 0:00'],
])('formats the separator of %s as "%s"', (timestamp, expectedText) => {
  expect(formatSeparator(timestamp, new Date('2026-03-11T10:00'))).toBe(expectedText);
});

it.each([
  ['2026-03-11T09:00', '2026-03-11T09:59', false],
  ['2026-03-11T09:00', '2026-03-11T10:00', true],
  ['2026-03-10T23:59', '2026-03-11T00:00', true],
])('needsSeparator(%s, %s) is %s', (previousTimestamp, timestamp, expected) => {
  expect(needsSeparator(previousTimestamp, timestamp)).toBe(expected);
});
