// Names come from the catalogues, not Intl, which would write Marathi dates in Devanagari digits.
import type { TFunction } from 'i18next';
import {
  addDays,
  dayNumberOf,
  localDayOf,
  localTimeOf,
  monthNumberOf,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
  type Month,
} from '../domain/calendar';
import { groupedBy } from '../domain/lists';

type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;
type MonthNumber = Weekday | 8 | 9 | 10 | 11 | 12;

/** `3, 10–12`, for dates of one month in order. */
function runsOf(days: Day[]) {
  const all = new Set(days);
  return days
    .map((day) => {
      const [joinsBefore, joinsAfter] = [all.has(addDays(day, -1)), all.has(addDays(day, 1))];
      if (joinsBefore) return joinsAfter ? '' : `–${dayNumberOf(day)}`;
      return `, ${dayNumberOf(day)}`;
    })
    .join('')
    .slice(2);
}

export function dateFormats(t: TFunction) {
  const monthName = (month: Month) => t(`dates.months.${monthNumberOf(month) as MonthNumber}`);
  const monthShort = (month: Month) =>
    t(`dates.monthsShort.${monthNumberOf(month) as MonthNumber}`);
  const weekday = (number: number) => t(`dates.weekdays.${number as Weekday}`);
  const weekdayShort = (number: number) => t(`dates.weekdaysShort.${number as Weekday}`);
  const day = (date: Day) => `${dayNumberOf(date)} ${monthName(date)}`;
  const dayWithYear = (date: Day) => `${day(date)} ${yearOf(date)}`;
  const time = (clock: string) => {
    const hour = Number(clock.slice(0, 2));
    const part =
      hour < 4
        ? 'small'
        : hour < 12
          ? 'morning'
          : hour < 16
            ? 'noon'
            : hour < 20
              ? 'evening'
              : 'night';
    return t(`dates.times.${part}`, { time: `${hour % 12 || 12}:${clock.slice(3)}` });
  };
  return {
    /** `June` */
    monthName,
    /** `Jun` */
    monthShort,
    /** `June 2026` */
    month: (month: Month) => `${monthName(month)} ${yearOf(month)}`,
    weekday,
    weekdayShort,
    /** `10 June` */
    day,
    dayWithYear,
    /** `Wednesday, 10 June` */
    dayWithWeekday: (date: Day) => `${weekday(weekdayOf(date))}, ${day(date)}`,
    /** `3, 10–12 June` */
    dayList: (dates: Day[]) =>
      [...groupedBy([...new Set(dates)].sort(), monthOf)]
        .map(([month, days]) => `${runsOf(days)} ${monthName(month)}`)
        .join(', '),
    /** `7:45 am`, from `07:45` */
    time,
    /** `10 June 2026, 7:45 am` in the device's zone, from an ISO instant */
    instant: (iso: string) =>
      `${dayWithYear(localDayOf(new Date(iso)))}, ${time(localTimeOf(new Date(iso)))}`,
  };
}
