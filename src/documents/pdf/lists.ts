// The statement's lists: extras, payments, advances and notes.
import { allocatedTo } from '../../domain/advances';
import type { Day } from '../../domain/calendar';
import { rupeesExact, type Paise } from '../../domain/money';
import type { Payment } from '../../domain/records';
import { paidMonthOf, slotsOf, type Statement } from '../../domain/statement';
import type { Words } from '../../i18n/words';
import { html, multiline, type Html } from './html';

export const LISTS_CSS = `
  .list { table-layout: fixed; }
  .list th:first-child { width: 104pt; }
  .list .amount { width: 76pt; }
  .list thead .amount { white-space: normal; }
  .list thead th { vertical-align: bottom; }
`;

type Entry = { date: Day; details: Html; amounts: Paise[] };

function listOf(words: Words, title: string, amounts: string[], entries: Entry[]) {
  if (entries.length === 0) return null;
  return html`<h2>${title}</h2>
    <table class="list">
      <thead>
        <tr>
          <th>${words.t('table.date')}</th>
          <th>${words.t('pdf.details')}</th>
          ${amounts.map((heading) => html`<th class="amount">${heading}</th>`)}
        </tr>
      </thead>
      ${entries.map(
        (entry) =>
          html`<tr>
            <td>${words.dayWithYear(entry.date)}</td>
            <td>${entry.details}</td>
            ${entry.amounts.map((paise) => html`<td class="amount">${rupeesExact(paise)}</td>`)}
          </tr>`,
      )}
    </table>`;
}

const described = (kind: string, text: string | null) =>
  html`${kind}${text ? html` · ${multiline(text)}` : null}`;

export function extrasOf(words: Words, { extras }: Statement) {
  const { t } = words;
  const entries = extras.map(({ date, kind, description, amountPaise }) => ({
    date,
    details: described(t(`extraKind.${kind}`), description),
    amounts: [amountPaise],
  }));
  return listOf(words, t('salary.extras'), [t('pdf.amount')], entries);
}

export function paymentsOf(words: Words, { month, payments, paidForOtherMonths }: Statement) {
  const { t } = words;
  const entryOf = (payment: Payment) => {
    const paidMonth = paidMonthOf(payment);
    const forMonth = paidMonth === month ? '' : `${words.month(paidMonth)} · `;
    return {
      date: payment.date,
      details: described(forMonth + t(`method.${payment.method}`), payment.note),
      amounts: [payment.amountPaise],
    };
  };
  return [
    listOf(words, t('pdf.payments'), [t('pdf.amount')], payments.map(entryOf)) ??
      html`<h2>${t('pdf.payments')}</h2>
        <p>${t('pdf.noPayments')}</p>`,
    listOf(words, t('pdf.otherMonths'), [t('pdf.amount')], paidForOtherMonths.map(entryOf)),
  ];
}

export function advancesOf(words: Words, { month, advances }: Statement) {
  const { t } = words;
  const entries = advances.map((advance) => {
    const { date, method, note, amountPaise, left } = advance;
    const now = allocatedTo(advance, month);
    return {
      date,
      details: described(t(`method.${method}`), note),
      amounts: [amountPaise, -now, left + now - amountPaise, left],
    };
  });
  const headings = [t('pdf.given'), t('pdf.takenNow'), t('pdf.takenOtherwise'), t('pdf.left')];
  return listOf(words, t('pdf.advances'), headings, entries);
}

export function notesOf(words: Words, { days }: Statement) {
  const entries = slotsOf(days).flatMap(({ date, shift, mark }) =>
    mark?.notes
      ? { date, details: described(words.t(`shift.${shift}`), mark.notes), amounts: [] }
      : [],
  );
  return listOf(words, words.t('table.notes'), [], entries);
}
