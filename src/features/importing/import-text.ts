import type { ImportedShift, SkippedRows } from '@/documents/import/plan';
import { choreText } from '@/documents/table';
import { monthOf } from '@/domain/calendar';
import type { ShiftDetails } from '@/domain/marking';
import type { Words } from '@/i18n/words';

const LONGEST_QUOTE = 80;

/** A cell's text, cut short enough to quote in a message, and never in the middle of an emoji. */
export const excerpt = (text = '') =>
  text.length > LONGEST_QUOTE
    ? `${[...text.slice(0, LONGEST_QUOTE + 1)].slice(0, -1).join('')}…`
    : text;

function detailTexts(words: Words, details: Partial<ShiftDetails> = {}) {
  const { arrivalTime, memberCount, workDone, foodPrepared, notes } = details;
  return {
    arrival: arrivalTime && words.time(arrivalTime),
    members: memberCount?.toString(),
    workDone: workDone?.map((work) => choreText(words, work)).join(', '),
    food: foodPrepared,
    notes,
  };
}

/** `Row 5 · 10 June 2026, morning`, then a line for each thing that changes. */
export function shiftLines(words: Words, shift: ImportedShift) {
  const { t } = words;
  const { row, date, status, before, details } = shift;
  const arrow = (from: string | null | undefined, to: string) =>
    from && from !== to ? `${excerpt(from)} → ${excerpt(to)}` : excerpt(to);
  const [was, now] = [detailTexts(words, before), detailTexts(words, details)];
  const changes = (['arrival', 'members', 'workDone', 'food', 'notes'] as const).flatMap((key) => {
    const text = now[key];
    return text ? `${t(`marking.${key}`)}: ${arrow(was[key], text)}` : [];
  });
  return {
    where: `${t('importing.row', { row })} · ${words.dayWithYear(date)}, ${t(`shiftInSentence.${shift.shift}`)}`,
    what: [arrow(before && t(`status.${before.status}`), t(`status.${status}`)), ...changes].join(
      '\n',
    ),
  };
}

export function skipLines(words: Words, { row, lastRow, code, text, date }: SkippedRows) {
  const { t } = words;
  return {
    where: row === lastRow ? t('importing.row', { row }) : t('importing.rows', { row, lastRow }),
    what: t(`importing.skips.${code}`, {
      text: excerpt(text),
      date: date ? words.dayWithYear(date) : '',
      month: date ? words.month(monthOf(date)) : '',
    }),
  };
}
