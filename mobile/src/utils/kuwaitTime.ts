/** Dates in Kuwait time, formatted without Intl, whose output differs between phones. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '@/i18n/i18n';

// Kuwait has no daylight saving time.
const UTC_OFFSET_MS = 3 * millisecondsInHour;

/** An ISO 8601 time from the API, or milliseconds since the epoch. */
type Timestamp = string | number;

/** Returns a Date whose UTC fields are the time of day in Kuwait. */
function shiftToKuwait(timestamp: Timestamp): Date {
  return new Date(new Date(timestamp).getTime() + UTC_OFFSET_MS);
}

/** Returns YYYY-MM-DD. */
export function getKuwaitDay(timestamp: Timestamp = Date.now()): string {
  return shiftToKuwait(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns YYYY-MM. */
export function getCurrentMonth(): string {
  return getKuwaitDay().slice(0, 'YYYY-MM'.length);
}

export function shiftDay(day: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(day), dayCount), 'yyyy-MM-dd');
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

function getMonthName(date: Date): string | undefined {
  return i18n.t('time.months', { returnObjects: true })[date.getMonth()];
}

export function formatMonth(month: string): string {
  const date = parseISO(month);
  return `${getMonthName(date)} ${date.getFullYear()}`;
}

export function formatCalendarDay(day: string): string {
  if (day === getKuwaitDay()) return i18n.t('time.today');
  if (day === getKuwaitDay(Date.now() - millisecondsInDay)) return i18n.t('time.yesterday');
  const date = parseISO(day);
  const dayAndMonth = `${date.getDate()} ${getMonthName(date)}`;
  const isThisYear = date.getFullYear() === parseISO(getKuwaitDay()).getFullYear();
  return isThisYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

export function formatClockTime(timestamp: Timestamp): string {
  const date = shiftToKuwait(timestamp);
  const hours = date.getUTCHours();
  const time = `${hours % 12 || 12}:${String(date.getUTCMinutes()).padStart(2, '0')}`;
  return i18n.t(hours < 12 ? 'time.beforeNoon' : 'time.afterNoon', { time });
}

/** The time alone for today, and otherwise the day with the time. */
export function formatTimestamp(timestamp: Timestamp): string {
  const day = getKuwaitDay(timestamp);
  const time = formatClockTime(timestamp);
  return day === getKuwaitDay() ? time : formatCalendarDay(day) + i18n.t('common.comma') + time;
}

/** Returns "2027-01-09 14:05", which reads the same in both languages. */
export function formatNumericTimestamp(timestamp: Timestamp): string {
  return shiftToKuwait(timestamp)
    .toISOString()
    .slice(0, 'YYYY-MM-DD HH:mm'.length)
    .replace('T', ' ');
}

/** Formats the time since `timestamp`, such as "2 min ago". */
export function formatAge(timestamp: Timestamp, now: number): string {
  const minuteCount = Math.floor((now - new Date(timestamp).getTime()) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('time.justNow');
  if (hourCount < 1) return i18n.t('time.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('time.hoursAgo', { count: hourCount });
  return i18n.t('time.daysAgo', { count: Math.floor(hourCount / 24) });
}
