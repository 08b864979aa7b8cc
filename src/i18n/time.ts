import moment, { type Moment } from 'moment';
import 'moment/locale/zh-cn';
import { defineTexts } from './defineTexts';
import { currentLanguage } from './language';

const MOMENT_LOCALES = { en: 'en', zh: 'zh-cn' };

// Loading a locale makes it moment's default, and only these labels should be localised.
moment.locale('en');

const { text } = defineTexts('time', {
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    justNow: 'just now',
    dayFormat: 'D MMM',
    dateFormat: 'D MMM YYYY',
    seconds: '{{amount}}s',
    minutes: '{{amount}}m',
    hours: '{{amount}}h',
    days: '{{amount}}d',
  },
  zh: {
    today: '今天',
    yesterday: '昨天',
    justNow: '刚刚',
    dayFormat: 'M月D日',
    dateFormat: 'YYYY年M月D日',
    seconds: '{{amount}}秒',
    minutes: '{{amount}}分钟',
    hours: '{{amount}}小时',
    days: '{{amount}}天',
  },
});

function localised(date: Date): Moment {
  return moment(date).locale(MOMENT_LOCALES[currentLanguage()]);
}

function calendarDaysAgo(date: Date, now: Date): number {
  return moment(now).startOf('day').diff(moment(date).startOf('day'), 'days');
}

export function clockTime(date: Date): string {
  return localised(date).format('HH:mm');
}

export function fullDate(date: Date): string {
  return localised(date).format(text('dateFormat'));
}

export function dateTime(date: Date): string {
  return `${fullDate(date)} ${clockTime(date)}`;
}

/** Leaves the year out when it is this one. */
export function shortDate(date: Date, now: Date): string {
  return moment(date).isSame(now, 'year')
    ? localised(date).format(text('dayFormat'))
    : fullDate(date);
}

export function dayLabel(date: Date, now: Date): string {
  const days = calendarDaysAgo(date, now);
  if (days === 0) return text('today');
  return days === 1 ? text('yesterday') : shortDate(date, now);
}

/** The shortest label that places a row in time: 14:32, Yesterday, Mon, 3 Nov. */
export function listTime(date: Date, now: Date): string {
  const days = calendarDaysAgo(date, now);
  if (days === 0) return clockTime(date);
  return days > 1 && days < 7 ? localised(date).format('ddd') : dayLabel(date, now);
}

/** A time ahead of a slow device clock reads as "just now", never as the future. */
export function timeAgo(date: Date, now: Date): string {
  return moment(now).diff(date, 'minutes') < 1 ? text('justNow') : localised(date).from(now);
}

/** One unit, rounded down. Hours run to 72, the longest window that agents count in hours. */
export function shortDuration(milliseconds: number): string {
  const duration = moment.duration(Math.max(0, milliseconds));
  const inUnit = (unit: 'seconds' | 'minutes' | 'hours' | 'days'): string =>
    text(unit, { amount: Math.floor(duration.as(unit)) });

  if (duration.asMinutes() < 1) return inUnit('seconds');
  if (duration.asHours() < 1) return inUnit('minutes');
  return inUnit(duration.asHours() <= 72 ? 'hours' : 'days');
}
