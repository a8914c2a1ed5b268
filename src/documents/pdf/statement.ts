// The month's statement as an A4 page, to print and hand over.
import { localDayOf, type Day } from '../../domain/calendar';
import { rupeesExact } from '../../domain/money';
import type { Statement } from '../../domain/statement';
import type { Words } from '../../i18n/words';
import { balanceLineOf, breakdownOf, countsOf } from '../breakdown';
import { a4Page, html } from './html';
import { CALENDAR_CSS, calendarOf } from './calendar';
import { advancesOf, extrasOf, LISTS_CSS, notesOf, paymentsOf } from './lists';

const CSS = `
  header { display: flex; gap: 16pt; justify-content: space-between; align-items: flex-end;
    padding-bottom: 8pt; border-bottom: 1.5pt solid #000; }
  header > div { min-width: 0; }
  .standing { flex: 0 0 190pt; text-align: right; }
  .draft { display: inline-block; padding: 0 8pt; border: 1.5pt solid #000; font-size: 12pt;
    font-weight: bold; text-transform: uppercase; }
  .halves { display: flex; gap: 20pt; }
  .attendance { flex: 0 0 224pt; }
  .pay { flex: 1; min-width: 0; }
  .pay th { font-weight: inherit; }
  .pay .explained > * { border: 0; padding-bottom: 0; }
  .pay .explained { break-after: avoid; }
  .pay .why td { padding-top: 0; }
  .counts { margin-top: 6pt; font-size: 9pt; }
  .counts span { display: inline-block; margin-right: 10pt; }
  .balance { display: flex; flex-wrap: wrap; justify-content: space-between; margin: 8pt 0 4pt;
    padding: 5pt 8pt; border: 1.5pt solid #000; font-size: 13pt; font-weight: bold; }
  .revised { margin-top: 8pt; padding: 3pt 8pt; border-left: 3pt solid #000; background: #eee; }
  footer { break-before: avoid; page-break-before: avoid; }
  .signatures { display: flex; gap: 60pt; padding: 52pt 0 10pt; }
  .signatures p { flex: 1; padding-top: 2pt; border-top: 0.5pt solid #000; }
`;

function headerOf(words: Words, { helper, month, finalisedAt, finalised }: Statement) {
  const { t } = words;
  const finalisedOn = finalisedAt && words.dayWithYear(localDayOf(new Date(finalisedAt)));
  const standing = finalised
    ? html`<p>
        ${finalisedOn ? t('pdf.finalisedOn', { date: finalisedOn }) : t('period.FINALISED')}
      </p>`
    : html`<p class="draft">${t('pdf.draft')}</p>
        <p class="muted">${t('pdf.draftWhy')}</p>`;
  return html`<header>
    <div>
      <h1>${helper.name}</h1>
      <p class="strong">${t('reports.statement')} · ${words.month(month)}</p>
    </div>
    <div class="standing">${standing}</div>
  </header>`;
}

function payOf(words: Words, statement: Statement, today: Day) {
  const { t } = words;
  const { advances, advanceLeft, earlierPayable, figures } = statement;
  const balance = balanceLineOf(words, statement);
  const lines = breakdownOf(words, statement).map(
    ({ label, value, notes, strong }) =>
      html`<tr class="${strong && 'strong'} ${notes.length > 0 && 'explained'}">
          <th>${label}</th>
          <td class="amount">${value}</td>
        </tr>
        ${
          notes.length > 0 &&
          html`<tr class="why">
            <td colspan="2" class="muted">${notes.map((note) => html`<p>${note}</p>`)}</td>
          </tr>`
        }`,
  );
  const advanceLine = `${t('pdf.advanceLeft', { date: words.dayWithYear(today) })}: ${rupeesExact(advanceLeft)}`;
  const revised =
    earlierPayable !== null &&
    t('pdf.revised', { earlier: rupeesExact(earlierPayable), now: rupeesExact(figures.payable) });
  return html`<table>
      ${lines}
    </table>
    <p class="balance keep"><span>${balance.label}</span> <span>${balance.value}</span></p>
    ${advances.length > 0 && html`<p>${advanceLine}</p>`}
    ${revised && html`<p class="revised">${revised}</p>`}`;
}

/** The shift notes are the household's own, so they are printed only `withNotes`. */
export function statementPage(
  words: Words,
  statement: Statement,
  { today, withNotes = false }: { today: Day; withNotes?: boolean },
) {
  const { t } = words;
  const title = `${statement.helper.name} · ${words.month(statement.month)}`;
  const body = html`${headerOf(words, statement)}
    <div class="halves">
      <section class="attendance">
        <h2>${t('reports.attendance')}</h2>
        ${calendarOf(words, statement)}
        <p class="counts">
          ${countsOf(words, statement).map((count) => html`<span>${count}</span> `)}
        </p>
      </section>
      <section class="pay">
        <h2>${t('pdf.pay')}</h2>
        ${payOf(words, statement, today)}
      </section>
    </div>
    ${extrasOf(words, statement)} ${paymentsOf(words, statement)} ${advancesOf(words, statement)}
    <footer class="keep muted">
      <div class="signatures">
        <p>${t('pdf.helperSigns')}</p>
        <p>${t('pdf.employerSigns')}</p>
      </div>
      <p>${title} · ${t('pdf.madeOn', { date: words.dayWithYear(today) })}</p>
    </footer>
    ${withNotes && notesOf(words, statement)}`;
  return a4Page({ title, language: words.language, body, css: CSS + CALENDAR_CSS + LISTS_CSS });
}
