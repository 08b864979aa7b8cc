import { defineTexts } from './defineTexts';

const { text } = defineTexts('weekdays', {
  en: {
    short: 'Mon,Tue,Wed,Thu,Fri,Sat,Sun',
    long: 'Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday',
  },
  zh: {
    short: '周一,周二,周三,周四,周五,周六,周日',
    long: '星期一,星期二,星期三,星期四,星期五,星期六,星期日',
  },
});

/** Monday is 0. */
export function weekdayName(weekday: number, length: 'short' | 'long'): string {
  return text(length).split(',')[weekday] ?? '';
}
