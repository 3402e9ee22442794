import { formatResetTime, formatUpdateTime } from '../../src/utils/leaderboard';

it.each([
  ['2030-01-11T09:30:00Z', 'Resets in 2d 14h'],
  ['2030-01-13T20:55:00Z', 'Resets in 3h 5m'],
  ['2030-01-13T23:59:59Z', 'Resets in 1m'],
])('formats the reset time at %s as "%s"', (now, expectedText) => {
  expect(formatResetTime('2030-01-14T00:00:00Z', new Date(now))).toBe(expectedText);
});

it.each([
  ['2030-01-11T09:29:00Z', 'Updated just now'],
  ['2030-01-11T09:30:59Z', 'Updated just now'],
  ['2030-01-11T09:34:00Z', 'Updated 4 minutes ago'],
])('formats the update time at %s as "%s"', (now, expectedText) => {
  expect(formatUpdateTime('2030-01-11T09:30:00Z', new Date(now))).toBe(expectedText);
});
