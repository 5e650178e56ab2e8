import { formatRelativeDateTime, formatTimeBefore } from '../../../src/utils/wording/dates';
import { normaliseSpaces } from '../../support/gases';

const NOW = '2027-01-07T14:05:10';

test.each([
  ['2027-01-07T00:00', 'Today 00:00'],
  ['2027-01-06T23:59', 'Yesterday 23:59'],
  ['2027-01-04T06:30', '4 Jan 06:30'],
  ['2026-12-31T06:30', '31 Dec 2026 06:30'],
])('%s is "%s"', (timestamp, expectedText) => {
  expect(normaliseSpaces(formatRelativeDateTime(timestamp, NOW))).toBe(expectedText);
});

test.each([
  ['2027-01-07T14:05', 'same time'],
  ['2027-01-07T14:04:50', '1 min before'],
  ['2027-01-07T11:00', '3 h 5 min before'],
  ['2027-01-05T12:00', '2 d 2 h before'],
])('%s is %s', (timestamp, expectedText) => {
  expect(normaliseSpaces(formatTimeBefore(timestamp, NOW))).toBe(expectedText);
});
