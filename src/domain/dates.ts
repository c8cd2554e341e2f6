import dayjs from 'dayjs';

import { formatCount } from './text';

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. It never passes through UTC. */
export type LocalDate = string;

/** A calendar month, as `YYYY-MM`. */
export type LocalMonth = string;

/** An inclusive range of days. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function toLocalDate(date: dayjs.ConfigType): LocalDate {
  return dayjs(date).format('YYYY-MM-DD');
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function toMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns the range from the first day of `firstMonth` to the last day of `lastMonth`. */
export function getMonthRange(firstMonth: LocalMonth, lastMonth = firstMonth): DateRange {
  return { from: `${firstMonth}-01`, to: toLocalDate(dayjs(`${lastMonth}-01`).endOf('month')) };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

/** "28 Dec 2026" */
export function formatDate(date: LocalDate): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "14 Jan" within the year of `today`, otherwise "14 Jan 2026". */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? dayjs(date).format('D MMM') : formatDate(date);
}

/** "December 2026" */
export function formatMonth(month: LocalMonth): string {
  return dayjs(`${month}-01`).format('MMMM YYYY');
}

/** "December 2026" for a single month, otherwise "Feb 2026 – Jan 2027". */
export function formatMonthRange({ from, to }: DateRange): string {
  if (toMonth(from) === toMonth(to)) return formatMonth(toMonth(from));
  return `${dayjs(from).format('MMM YYYY')} – ${dayjs(to).format('MMM YYYY')}`;
}

/** "just now", "5 minutes ago", "2 hours ago", "yesterday", then the short date. */
export function formatLastEdited(timestamp: string, now: Date = new Date()): string {
  const minuteCount = dayjs(now).diff(timestamp, 'minute');
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  if (dayjs(now).subtract(1, 'day').isSame(timestamp, 'day')) return 'yesterday';
  return formatShortDate(toLocalDate(timestamp), toLocalDate(now));
}
