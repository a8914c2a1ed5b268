// The year's payments on paper, for her to sign. The household's notes stay off it.
import { sortedBy, totalPaise } from '../../domain/lists';
import { rupeesExact, type Paise } from '../../domain/money';
import type { Payment } from '../../domain/records';
import { paidMonthOf } from '../../domain/statement';
import { PAYMENT_TYPES } from '../../domain/vocabulary';
import type { Words } from '../../i18n/words';
import { handoversOf } from '../handovers';
import { a4Page, html } from './html';
import { paidAs, type HelperYear, type Tally, type Year } from '../year';

const CSS = `
  section + section { break-before: page; page-break-before: always; }
  header { margin-bottom: 10pt; }
  th, td { padding-top: 2pt; padding-bottom: 2pt; line-height: 1.35; }
  thead .title { padding-left: 0; font-size: 11pt; color: #000; border-bottom: 0; }
  td:first-child { white-space: nowrap; }
  tbody th { font-weight: normal; }
  .total > * { font-weight: bold; border-top: 1pt solid #000; border-bottom: 0; }
  .closing { break-before: avoid; page-break-before: avoid; padding-top: 10pt; }
  .signatures { display: flex; gap: 20pt; margin-top: 44pt; }
  .signatures p { flex: 2; min-width: 0; border-top: 0.5pt solid #000; padding-top: 2pt; }
  .signatures p:last-child { flex: 1; }
`;

const amount = (paise: Paise) => html`<td class="amount">${rupeesExact(paise)}</td>`;

const headerOf = ({ t, dayWithYear }: Words, { today }: Year) =>
  html`<header>
    <h1>${t('year.proof.heading')}</h1>
    <p class="muted">${t('year.proof.madeOn', { date: dayWithYear(today) })}</p>
  </header>`;

function purposeOf(words: Words, parts: Payment[]) {
  return sortedBy(parts, paidMonthOf).map((part) => {
    const purpose =
      part.type === 'ADVANCE'
        ? words.t('paymentType.ADVANCE')
        : words.t('year.proof.salaryFor', { month: words.month(paidMonthOf(part)) });
    return html`<div>${purpose}${parts.length > 1 && `: ${rupeesExact(part.amountPaise)}`}</div>`;
  });
}

/** In a table's head, so that every page that the table runs on to says whose it is. */
const titleRow = ({ t }: Words, { year }: Year, name: string) =>
  html`<tr>
    <th class="title" colspan="4">${t('year.proof.title', { year })} · ${name}</th>
  </tr>`;

function paymentsTable(words: Words, year: Year, { helper, payments }: HelperYear) {
  const { t, dayWithYear } = words;
  const split = PAYMENT_TYPES.map(
    (type) => `${t(`paymentType.${type}`)} ${rupeesExact(paidAs(type, payments))}`,
  );
  return html`<table>
    <thead>
      ${titleRow(words, year, helper.name)}
      <tr>
        <th>${t('year.proof.date')}</th>
        <th>${t('year.proof.for')}</th>
        <th>${t('year.proof.method')}</th>
        <th class="amount">${t('year.proof.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${handoversOf(payments).map(
        ({ first, parts, paise }) =>
          html`<tr>
            <td>${dayWithYear(first.date)}</td>
            <td>${purposeOf(words, parts)}</td>
            <td>${t(`method.${first.method}`)}</td>
            ${amount(paise)}
          </tr>`,
      )}
      <tr class="total closing">
        <td>${t('year.proof.total')}</td>
        <td colspan="2" class="muted">${split.join(' + ')}</td>
        ${amount(totalPaise(payments))}
      </tr>
    </tbody>
  </table>`;
}

function monthsTable(words: Words, { helper, months, total }: HelperYear) {
  const { t, monthName } = words;
  const columns = (['payable', 'paid', 'fromAdvance', 'due', 'overpaid'] as const).filter(
    (key) => key !== 'overpaid' || total.overpaid > 0,
  );
  const cells = (tally: Tally) => columns.map((key) => amount(tally[key]));
  const counted = months.filter((month) => month.counted);
  if (counted.length === 0) return null;
  return html`<div class="keep">
    <h2>${t('year.months')} · ${helper.name}</h2>
    <p class="muted">${t('year.proof.byMonthHint')}</p>
    <table>
      <thead>
        <tr>
          <th>${t('year.proof.month')}</th>
          ${columns.map((key) => html`<th class="amount">${t(`year.${key}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${counted.map(
          (row) =>
            html`<tr>
              <th>
                ${monthName(row.month)}
                ${!row.over && html`<span class="muted">(${t('year.notOver')})</span>`}
              </th>
              ${cells(row)}
            </tr>`,
        )}
        <tr class="total">
          <th>${t('year.proof.total')}</th>
          ${cells(total)}
        </tr>
      </tbody>
    </table>
  </div>`;
}

/** She signs right under the list, so that the signature can't be taken for any other page's. */
function helperSection(words: Words, year: Year, hers: HelperYear) {
  const { t, dayWithYear } = words;
  const { name } = hers.helper;
  const repaid = sortedBy(hers.repayments, ({ date }) => date).map(({ date, amountPaise }) =>
    t('year.proof.repaid', { date: dayWithYear(date), amount: rupeesExact(amountPaise) }),
  );
  return html`<section>
    ${headerOf(words, year)} ${paymentsTable(words, year, hers)}
    <div class="keep closing">
      ${repaid.map((line) => html`<p class="muted">${line}</p>`)}
      <p>${t('year.proof.declaration', { amount: rupeesExact(totalPaise(hers.payments)) })}</p>
      <div class="signatures muted">
        <p>${t('year.proof.helperSigns', { name })}</p>
        <p>${t('year.proof.employerSigns')}</p>
        <p>${t('year.proof.date')}</p>
      </div>
    </div>
    ${monthsTable(words, hers)}
  </section>`;
}

function householdSection(words: Words, year: Year, paid: HelperYear[]) {
  const { t } = words;
  const cells = (payments: Payment[]) => [
    ...PAYMENT_TYPES.map((type) => amount(paidAs(type, payments))),
    amount(totalPaise(payments)),
  ];
  return html`<section>
    ${headerOf(words, year)}
    <table>
      <thead>
        ${titleRow(words, year, t('year.household'))}
        <tr>
          <th>${t('year.proof.helper')}</th>
          ${PAYMENT_TYPES.map((type) => html`<th class="amount">${t(`paymentType.${type}`)}</th>`)}
          <th class="amount">${t('year.proof.total')}</th>
        </tr>
      </thead>
      <tbody>
        ${paid.map(
          ({ helper, payments }) =>
            html`<tr>
              <th>${helper.name}</th>
              ${cells(payments)}
            </tr>`,
        )}
        <tr class="total">
          <th>${t('year.proof.total')}</th>
          ${cells(year.payments)}
        </tr>
      </tbody>
    </table>
  </section>`;
}

/** Each helper who was paid starts a page, so that none is shown another's pay. */
export function yearPdfOf(words: Words, year: Year) {
  const paid = year.helpers.filter(({ payments }) => payments.length > 0);
  return a4Page({
    title: words.t('year.proof.title', { year: year.year }),
    language: words.language,
    css: CSS,
    body: html`${!year.helper && householdSection(words, year, paid)}
    ${paid.map((hers) => helperSection(words, year, hers))}`,
  });
}
