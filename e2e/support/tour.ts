// Every screen, sheet, picker and dialog, in any language, over a household that strains the layout.
import { expect } from '@playwright/test';
import { button, openAt, tap } from './app';
import { pickFile, restoreFile } from './backup';
import { advanceOf, backupOf } from './household';

const NOW = '2026-07-03T09:00:00';
const LONGEST_NAME = 'Nanny for the weekday afternoons and all the school holidays';

const markOf = (date, shift, status, details = {}) => ({
  id: `${date}-${shift}`,
  helperId: 'cook',
  date,
  shift,
  status,
  arrivalTime: null,
  memberCount: null,
  workDone: [],
  foodPrepared: null,
  notes: null,
  notesLang: 'en',
  updatedAt: `${date}T09:00:00+05:30`,
  ...details,
});

function household() {
  const salary = { id: 'salary', type: 'SALARY', periodMonth: '2026-06', date: '2026-06-20' };
  const backup = backupOf({
    ids: ['cook', 'cleaner', 'nanny'],
    paidLeaveDays: 2,
    payments: [
      advanceOf(4000_00, 1000_00),
      { ...advanceOf(1_23_456_78), ...salary, helperId: 'nanny' },
      { ...advanceOf(12_50_000_00, 50_000_00), id: 'loan', helperId: 'nanny', note: 'For a house' },
    ],
  });
  backup.helpers[1].endDate = '2026-06-30';
  backup.helpers[2].name = LONGEST_NAME;
  backup.salaryTerms[2].monthlyAmountPaise = 9_87_654_32;
  backup.attendance = [
    markOf('2026-06-01', 'AM', 'PRESENT', {
      arrivalTime: '07:45',
      memberCount: 4,
      workDone: ['cooking', 'dishes'],
      notes: 'आज उशीर झाला',
      notesLang: 'mr',
    }),
    markOf('2026-06-02', 'AM', 'ABSENT_UNPAID'),
    markOf('2026-06-02', 'PM', 'PAID_LEAVE', { notes: 'कल छुट्टी', notesLang: 'hi' }),
    markOf('2026-06-03', 'AM', 'HOUSEHOLD_CANCELLED'),
    markOf('2026-06-03', 'PM', 'WEEKLY_OFF'),
    markOf('2026-07-03', 'AM', 'ABSENT_UNPAID'),
  ];
  const bonus = { id: 'bonus', helperId: 'nanny', date: '2026-06-20', kind: 'BONUS' };
  backup.extras = [{ ...bonus, amountPaise: 1_00_000_00, description: 'For the festival' }];
  return JSON.stringify(backup);
}

export async function openTourHousehold(page) {
  await openAt(page, NOW, '/settings');
  await restoreFile(page, household());
}

/** The parts of the tour. `w` is a catalogue, and `look(name)` is called at each stop. */
export function tourOf(page, w, look) {
  const of = (helper, path) =>
    `/helpers/${helper}/${path}${path.includes('?') ? '&' : '?'}month=2026-06`;
  const starting = (words) => new RegExp(`^${words}`);
  const day = (number, month) => starting(`${number} ${w.dates.months[month]},`);

  const text = (words) => page.getByText(words).filter({ visible: true });
  const id = (testId) => page.getByTestId(testId);
  const save = () => button(page, w.common.save);

  // A title can be drawn before its screen's data has come, so each stop names what comes last.
  async function visit(name, url, content) {
    await page.goto(url);
    await see(name, content);
  }
  async function openTab(name, label, content) {
    await page.getByRole('tab', { name: label }).click();
    await see(name, content);
  }
  async function peek(name, control) {
    await tap(page, control);
    await expect(page.getByRole('dialog')).toBeVisible();
    await look(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  async function see(name, locator) {
    await expect(locator.first()).toBeVisible();
    await look(name);
  }

  return {
    async 'Home and Settings'() {
      await openAt(page, NOW);
      await see('first run', text(w.home.empty.title));
      await tap(page, w.home.settings);
      await pickFile(page, 'backups/bad/missing-helper.json');
      await see('restore refused', id('restore-error'));
      await pickFile(page, household());
      await see('restore summary', id('restore-confirm'));
      await id('restore-confirm').click();
      await expect(id('restore-done')).toBeVisible();
      await tap(page, w.copies.title);
      await see('settings', text(w.copies.none).or(text(w.copies.reasons.daily)));
      await tap(page, w.common.back);
      await expect(button(page, starting(w.home.catchUp))).toBeVisible();
      await id('shift-nanny-AM').click();
      await see('home', id('toast'));
      await peek('today’s sheet', w.home.moreFor.replace(/{{name.*}} ?/, 'Cook ').trim());
      await tap(page, starting(w.home.catchUp));
      await see('catch up', button(page, w.catchUp.rest));
      await visit('not found', '/nowhere', button(page, w.common.home));
    },

    async 'a helper and her terms'() {
      await openTourHousehold(page);
      await visit('add helper', '/helpers/new', save());
      await tap(page, w.common.more);
      await tap(page, w.common.save);
      await see('form errors', page.getByRole('alert'));
      await peek('date picker', starting(w.helper.countFrom));
      await page.getByRole('textbox').first().fill('Driver');
      await peek('discard dialog', w.common.close);
      await visit('edit helper', of('nanny', 'edit'), button(page, w.helper.archive));
      await peek('last day picker', w.helper.archive);
      await peek('delete dialog', w.copies.delete.button);
      await visit('terms', of('nanny', 'terms'), save());
    },

    async attendance() {
      await openTourHousehold(page);
      await visit('calendar', of('cook', 'calendar'), button(page, day(30, 6)));
      await peek('day sheet', day(1, 6));
      await peek('month picker', `${w.dates.months[6]} 2026`);
      await openTab('table', w.table.tab, page.getByRole('rowheader', { name: '30' }));
      await visit('this month', '/helpers/nanny/calendar', button(page, day(31, 7)));
      await peek('future day', day(9, 7));
      await visit('shift details', of('cook', 'shift?date=2026-06-01&shift=AM'), save());
      await peek('time picker', starting(w.marking.arrival));
      await visit('range', of('cook', 'range?from=2026-06-10'), text(w.range.now));
      await visit('swap', of('cook', 'swap?date=2026-06-07'), text(w.swap.hint));
    },

    async money() {
      await openTourHousehold(page);
      await visit('salary', of('nanny', 'salary'), id('amount-balance'));
      await peek('finalise dialog', w.salary.finalise);
      await openTab('payments', w.tabs.payments, id('payments-balance'));
      await openTab('extras', w.tabs.extras, text('For the festival'));
      await visit('payment', of('nanny', 'payment?type=ADVANCE'), save());
      await visit('extra', of('nanny', 'extra?extra=bonus'), save());
      await visit(
        'advance',
        of('nanny', 'advance?payment=loan'),
        text(w.payments.advance.noHistory),
      );
      await visit('allocate', of('nanny', 'allocate?payment=loan'), save());
      await visit('repay', of('nanny', 'repay?payment=loan'), save());
      await visit('settle', of('nanny', 'settle'), id('settle-paying'));
      await visit('final', of('cleaner', 'final'), id('final-net'));
    },

    async documents() {
      await openTourHousehold(page);
      await visit('reports', '/reports?helper=nanny&month=2026-06', id('export-pdf'));
      await visit('slip', of('nanny', 'slip'), id('slip-total'));
      await peek('slip language', starting(w.slip.language));
      await visit('household’s year', '/year', id('year-payable'));
      await visit('helper’s year', '/year?helper=nanny', id('year-payable'));
      await visit('import', of('cook', 'import'), text('Cook'));
      const choosing = page.waitForEvent('filechooser');
      await id('import-pick').click();
      const buffer = Buffer.from('Date,Morning,Evening\n2/6/26,P,\n16/6/26,half,P\n');
      await (await choosing).setFiles({ name: 'june.csv', mimeType: 'text/csv', buffer });
      await see('import preview', id('import-unchanged'));
    },
  };
}
