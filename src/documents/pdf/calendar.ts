import { dayNumberOf, weeksOf } from '../../domain/calendar';
import { GLYPHS } from '../../domain/glyphs';
import { dayIn, slotsOf, type SlotState, type Statement } from '../../domain/statement';
import { SHIFTS, STATUSES, WEEKDAYS } from '../../domain/vocabulary';
import type { Words } from '../../i18n/words';
import { html } from './html';

// An unpaid shift is the one solid black mark, so that it stands out on a photocopy too.
export const CALENDAR_CSS = `
  .calendar { table-layout: fixed; }
  .calendar th, .calendar td { padding: 1pt 0 2pt; text-align: center; border: 0; font-size: 8pt; white-space: nowrap; }
  .mark { display: inline-block; width: 13pt; height: 13pt; line-height: 12pt; vertical-align: middle;
    font-size: 8.5pt; font-weight: bold; text-align: center; color: #000; border: 0.5pt solid #666; }
  .mark + .mark { border-left: 0; }
  .ABSENT_UNPAID { background: #000; border-color: #000; color: #fff; }
  .NOT_MARKED { border-style: dashed; }
  .DAY_OFF { background: #e4e4e4; border-color: #e4e4e4; }
  .NOT_EMPLOYED { border-color: transparent; }
  .outside { color: #999; }
  .legend { margin: 3pt 0; }
  .legend span.key { display: inline-block; margin: 3pt 8pt 0 0; }
`;

const markOf = (state: SlotState) => html`<span class="mark ${state}">${GLYPHS[state]}</span>`;

/** The month at a glance, with a key to the signs that it uses. */
export function calendarOf({ t, weekdayShort }: Words, statement: Statement) {
  const cellOf = (date: string | null) => {
    const day = date === null ? undefined : dayIn(statement, date);
    if (!day) return html`<td></td>`;
    return html`<td class="${!day.employed && 'outside'}">
      ${dayNumberOf(day.date)}<br />${SHIFTS.map((shift) => markOf(day[shift].state))}
    </td>`;
  };
  const used = new Set(slotsOf(statement.days).map(({ state }) => state));
  const keys = [...STATUSES, 'DAY_OFF' as const].filter((state) => used.has(state));
  return html`<table class="calendar">
      <tr>
        ${WEEKDAYS.map((weekday) => html`<th>${weekdayShort(weekday)}</th>`)}
      </tr>
      ${weeksOf(statement.month).map(
        (week) =>
          html`<tr>
            ${week.map(cellOf)}
          </tr>`,
      )}
    </table>
    <p class="legend muted">
      ${keys.map((state) => html`<span class="key">${markOf(state)} ${t(`status.${state}`)}</span>`)}
    </p>
    <p class="muted">${t('pdf.halves')}</p>`;
}
