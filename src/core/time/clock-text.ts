import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import { text } from '../i18n/en';

/** "4:39 PM" or "16:39", as the phone is set. */
export function clockTime(at: number): string {
  return format(at, getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a');
}

export function calendarDay(at: number, now: number): string {
  const sameYear = new Date(at).getFullYear() === new Date(now).getFullYear();
  return format(at, sameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** A clock time that names its day unless it is today. */
export function dayAndTime(at: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return clockTime(at);
  const day = daysAgo === 1 ? text.time.yesterday : calendarDay(at, now);
  return text.time.dayAndTime(day, clockTime(at));
}
