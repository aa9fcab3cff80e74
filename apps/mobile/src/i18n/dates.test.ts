import { formatDayHeading, formatIsoDate, formatRecentTime, formatRelativeDay } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 15, 0) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-05', 'Jan 5'],
  ['2026-12-30', 'Dec 30, 2026'],
])('names the day %s "%s"', (isoDate, expectedText) => {
  expect(formatRelativeDay(isoDate)).toBe(expectedText);
});

it('adds the weekday to the heading of an earlier day', () => {
  expect(formatDayHeading('2027-01-05')).toBe('Tuesday, Jan 5');
});

it('keeps the day of an ISO date in the local time zone', () => {
  expect(formatIsoDate('2027-01-31')).toBe('2027-01-31');
});

it('shows only the time for today', () => {
  expect(formatRecentTime(new Date(2027, 0, 11, 14, 32))).toBe('14:32');
});

it('adds the day to an earlier time', () => {
  expect(formatRecentTime(new Date(2027, 0, 5, 14, 32))).toBe('Jan 5 at 14:32');
});
