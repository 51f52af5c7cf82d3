import moment from 'moment';

// Every time in the app is UTC, whatever the device's zone.

export function formatUtc(time: number, pattern: string): string {
  return moment.utc(time).format(pattern);
}

export function formatDate(time: number): string {
  return formatUtc(time, 'D MMM YYYY');
}

export function formatDateTime(time: number): string {
  return formatUtc(time, 'D MMM YYYY, HH:mm [UTC]');
}

export function formatIsoDate(time: number): string {
  return formatUtc(time, 'YYYY-MM-DD');
}

/** "2 Jan 2025 – 1 Jan 2027", or "23 Dec – 28 Dec 2026" within one year. */
export function formatDateSpan(first: number, last: number, separator = '–'): string {
  const sameYear = new Date(first).getUTCFullYear() === new Date(last).getUTCFullYear();
  return `${sameYear ? formatUtc(first, 'D MMM') : formatDate(first)} ${separator} ${formatDate(last)}`;
}

/** The dates that a run really covered. */
export function formatSpanOf(run: { dataStart: string; dataEnd: string }): string {
  return formatDateSpan(Date.parse(run.dataStart), Date.parse(run.dataEnd));
}

/** When the user did something. This alone follows the device's zone, because "Today" means their day. */
export function formatDayOfAction(time: number, now: number): string {
  const day = moment(time);
  if (day.isSame(now, 'day')) return 'Today';
  if (day.isSame(moment(now).subtract(1, 'day'), 'day')) return 'Yesterday';
  return day.format(day.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}
