import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { memoize } from 'es-toolkit';
import { i18n } from '.';

const MINUTE_MS = 60_000;

const AGE_UNITS = [
  ['years', 365 * 24 * 60],
  ['months', 30 * 24 * 60],
  ['weeks', 7 * 24 * 60],
  ['days', 24 * 60],
  ['hours', 60],
  ['minutes', 1],
] as const;

/**
 * Hermes constructs each format through the platform's API, so rows share one. A format
 * keeps the time zone of its construction, so `timezoneOffset` is part of the cache key.
 */
const getDateTimeFormat = memoize(
  ({ options }: { options: Intl.DateTimeFormatOptions; timezoneOffset: number }) =>
    new Intl.DateTimeFormat(undefined, options),
  { getCacheKey: request => JSON.stringify(request) },
);

/** "12m", "3h", "2d". */
export function formatAge(time: number, now: number): string {
  const elapsedMinutes = (now - time) / MINUTE_MS;
  const unit = AGE_UNITS.find(([, unitMinutes]) => elapsedMinutes >= unitMinutes);
  return unit
    ? i18n.t(`age.${unit[0]}`, { value: Math.floor(elapsedMinutes / unit[1]) })
    : i18n.t('age.now');
}

/** "29 minutes ago". */
export function formatTimeAgo(time: number, now: number): string {
  return now - time < MINUTE_MS
    ? i18n.t('age.justNow')
    : formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** The time of day in the device's format, with the weekday or the date unless it is today. */
export function formatClockTime(time: number, now: number): string {
  const dayCount = Math.abs(differenceInCalendarDays(time, now));
  const options: Intl.DateTimeFormatOptions = {
    ...(dayCount > 0 && { weekday: 'short' }),
    ...(dayCount >= 7 && { month: 'short', day: 'numeric' }),
    hour: 'numeric',
    minute: '2-digit',
  };
  const timezoneOffset = new Date(time).getTimezoneOffset();
  return getDateTimeFormat({ options, timezoneOffset }).format(time);
}

/** "14:32". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
