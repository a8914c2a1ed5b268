// Days and months are plain ISO strings, which sort and compare as text. All arithmetic is in UTC,
// so the device's zone never reaches it, and in integers, since luxon is slow without a JIT.

/** A local calendar date, `YYYY-MM-DD`. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

const DAY_MS = 86_400_000;
export const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

export const yearOf = (dayOrMonth: string) => Number(dayOrMonth.slice(0, 4));
export const monthNumberOf = (dayOrMonth: string) => Number(dayOrMonth.slice(5, 7));
export const dayNumberOf = (day: Day) => Number(day.slice(8, 10));
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => `${month}-${lengthOf(month)}`;

const epochDayOf = (day: Day) =>
  Date.UTC(yearOf(day), monthNumberOf(day) - 1, dayNumberOf(day)) / DAY_MS;

export const lengthOf = (month: Month) =>
  new Date(Date.UTC(yearOf(month), monthNumberOf(month), 0)).getUTCDate();

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day) => ((((epochDayOf(day) + 3) % 7) + 7) % 7) + 1;

export const addDays = (day: Day, days: number): Day =>
  new Date((epochDayOf(day) + days) * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day) => epochDayOf(to) - epochDayOf(from);

export function addMonths(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + monthNumberOf(month) - 1 + months;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export function daysOf(month: Month): Day[] {
  const days = [];
  for (let day = 1, last = lengthOf(month); day <= last; day++) {
    days.push(`${month}-${twoDigits(day)}`);
  }
  return days;
}

/** Both ends included; empty when `to` is before `from`. */
export function monthsFrom(from: Month, to: Month): Month[] {
  const months = [];
  for (let month = from; month <= to; month = addMonths(month, 1)) months.push(month);
  return months;
}

export const earlier = (a: string, b: string) => (a < b ? a : b);
export const later = (a: string, b: string) => (a > b ? a : b);

export const isMonth = (text: string) => /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(text);

export const isDay = (text: string) =>
  /^.{7}-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  isMonth(monthOf(text)) &&
  (dayNumberOf(text) <= 28 || text <= lastDayOf(monthOf(text)));

/** The date on the wall calendar where the device is. */
export const localDayOf = (instant: Date): Day =>
  `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;

/** `HH:mm` on the wall clock where the device is. */
export const localTimeOf = (instant: Date) =>
  `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

/** `2026-06-01T09:30:00+05:30`. luxon would add 70 KB to the app for this alone. */
export function localInstantOf(instant: Date) {
  const east = -instant.getTimezoneOffset();
  const [hours, minutes] = [Math.floor(Math.abs(east) / 60), Math.abs(east) % 60].map(twoDigits);
  const time = `${localTimeOf(instant)}:${twoDigits(instant.getSeconds())}`;
  return `${localDayOf(instant)}T${time}${east < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** A month in rows of Monday to Sunday, with null where a row reaches outside it. */
export function weeksOf(month: Month): (Day | null)[][] {
  const days = daysOf(month);
  const lead = weekdayOf(firstDayOf(month)) - 1;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - lead] ?? null),
  );
}
