import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import type { TFunction } from 'i18next';

/** Dates in the user's language and the phone's time zone. */
export interface DateWords {
  /** 2:05 PM */
  time: (at: number) => string;
  /** Jan 8, with the year if it is another one. */
  date: (at: number) => string;
  /** Jan 8, 2:05 PM */
  dateAndTime: (at: number) => string;
  /** The time, with its date if that is not the day that it is listed under. */
  timeUnder: (day: number, at: number) => string;
  /** Today, Yesterday, or Friday, January 8: for the heading of a day. */
  day: (at: number) => string;
  /** The time if today, otherwise Yesterday or the date: for the corner of a row. */
  recent: (at: number) => string;
}

export function dateWords(language: string, t: TFunction, today: number): DateWords {
  const options = { locale: language === 'ru' ? ru : enUS };
  const daysAgo = (at: number): number => differenceInCalendarDays(today, at);
  const time = (at: number): string => format(at, 'p', options);
  const date = (at: number): string =>
    format(at, t(isSameYear(today, at) ? 'dates.short' : 'dates.shortWithYear'), options);
  const dateAndTime = (at: number): string => `${date(at)}, ${time(at)}`;
  return {
    time,
    date,
    dateAndTime,
    timeUnder: (day, at) => (differenceInCalendarDays(day, at) === 0 ? time : dateAndTime)(at),
    day: (at) =>
      [t('dates.today'), t('dates.yesterday')][daysAgo(at)] ??
      format(at, t(isSameYear(today, at) ? 'dates.long' : 'dates.longWithYear'), options),
    recent: (at) => [time(at), t('dates.yesterday')][daysAgo(at)] ?? date(at),
  };
}

/** 0:07, 12:30 or 1:02:03. */
export function formatDuration(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const pad = (part: number): string => String(part).padStart(2, '0');
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}
