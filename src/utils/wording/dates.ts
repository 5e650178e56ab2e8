import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMinute } from 'date-fns/startOfMinute';
import { t } from '../i18n';
import { preventWrapping } from './phrases';

type Timestamp = Date | string | number;

export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

export function formatFullDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

export function formatFullDateTime(timestamp: Timestamp): string {
  return preventWrapping(`${formatFullDate(timestamp)} ${formatTime(timestamp)}`);
}

/** "7 Jan", with the year where it differs from that of `today`. */
export function formatDate(timestamp: Timestamp, today: Timestamp): string {
  return isSameYear(timestamp, today) ? format(timestamp, 'd MMM') : formatFullDate(timestamp);
}

export function formatRelativeDate(timestamp: Timestamp, today: Timestamp): string {
  const dayCount = differenceInCalendarDays(today, timestamp);
  if (dayCount === 0) return t('dates.today');
  return dayCount === 1 ? t('dates.yesterday') : formatDate(timestamp, today);
}

export function formatRelativeDateTime(timestamp: Timestamp, today: Timestamp): string {
  return preventWrapping(`${formatRelativeDate(timestamp, today)} ${formatTime(timestamp)}`);
}

/** Words how long `earlier` precedes `later`, from the times as they are displayed. */
export function formatTimeBefore(earlier: Timestamp, later: Timestamp): string {
  const totalMinutes = differenceInMinutes(startOfMinute(later), startOfMinute(earlier));
  const totalHours = Math.floor(totalMinutes / 60);
  if (totalMinutes === 0) return t('dates.sameTime');

  const days = Math.floor(totalHours / 24);
  const parts = [
    ['dates.days', days],
    ['dates.hours', totalHours % 24],
    ['dates.minutes', days > 0 ? 0 : totalMinutes % 60],
  ] as const;
  const duration = parts
    .filter(([, value]) => value > 0)
    .map(([key, value]) => t(key, { value }))
    .join(' ');
  return t('dates.before', { duration });
}
