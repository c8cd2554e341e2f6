import {
  formatDate,
  formatLastEdited,
  formatMonthRange,
  formatShortDate,
  getMonthRange,
  getToday,
} from './dates';

declare const expectedTimeZone: string;

afterEach(() => jest.useRealTimers());

it('runs in the time zone of its Jest project', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(expectedTimeZone);
});

it.each(['2026-03-01T00:00:00', '2026-03-01T23:59:59'])(
  'getToday is the local date at %s',
  (localTime) => {
    jest.useFakeTimers({ now: new Date(localTime) });

    expect(getToday()).toBe('2026-03-01');
  },
);

it('formatDate does not shift the day', () => {
  expect(formatDate('2026-03-01')).toBe('1 Mar 2026');
});

it.each([
  ['2027-01-14', '14 Jan'],
  ['2026-12-29', '29 Dec 2026'],
])('formatShortDate shows %s as %s in 2027', (date, expected) => {
  expect(formatShortDate(date, '2027-01-10')).toBe(expected);
});

it('getMonthRange includes the leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it.each([
  ['2026-12', '2026-12', 'December 2026'],
  ['2026-02', '2027-01', 'Feb 2026 – Jan 2027'],
])('formatMonthRange shows %s to %s as %s', (firstMonth, lastMonth, expected) => {
  expect(formatMonthRange(getMonthRange(firstMonth, lastMonth))).toBe(expected);
});

it.each([
  ['2027-01-10T11:59:30', 'just now'],
  ['2027-01-10T11:59:00', '1 minute ago'],
  ['2027-01-10T10:00:00', '2 hours ago'],
  ['2027-01-09T00:30:00', 'yesterday'],
  ['2027-01-08T23:30:00', '8 Jan'],
])('formatLastEdited shows %s as "%s"', (localTime, expected) => {
  expect(formatLastEdited(new Date(localTime).toISOString(), new Date('2027-01-10T12:00:00'))).toBe(
    expected,
  );
});
