import { expect } from '@playwright/test';
import { openAt } from './app';

const HELPERS = {
  cook: ['Cook', 6000_00],
  cleaner: ['Cleaner', 3000_00],
  nanny: ['Nanny', 15000_00],
};

/** An advance given to Cook on 1 June. */
export const advanceOf = (amountPaise, instalmentPaise = null) => ({
  id: 'advance',
  helperId: 'cook',
  date: '2026-06-01',
  amountPaise,
  instalmentPaise,
  method: 'UPI',
  type: 'ADVANCE',
  periodMonth: null,
  note: null,
});

/**
 * Opens Home at a time, by restoring a backup of helpers who work both shifts from Monday to
 * Saturday. Their ids are `cook`, `cleaner` and `nanny`.
 */
export async function openHousehold(page, time, options = {}) {
  const {
    ids = ['cook'],
    joinDate = '2026-06-01',
    endDate = null,
    paidLeaveDays = 0,
    payments = [],
  } = options;
  const version = (id) => ({ id, helperId: id, effectiveFrom: joinDate });
  const createdAt = `${joinDate}T09:00:00+05:30`;
  const backup = {
    format: 'helper-ledger',
    version: 1,
    exportedAt: createdAt,
    helpers: ids.map((id) => ({
      id,
      name: HELPERS[id][0],
      joinDate,
      endDate,
      createdAt,
      archived: false,
    })),
    salaryTerms: ids.map((id) => ({
      ...version(id),
      monthlyAmountPaise: HELPERS[id][1],
      paidLeaveDays,
    })),
    schedules: ids.map((id) => ({
      ...version(id),
      weekdays: [1, 2, 3, 4, 5, 6],
      morning: true,
      evening: true,
    })),
    attendance: [],
    periods: [],
    payments,
    allocations: [],
    extras: [],
  };
  await openAt(page, time, '/settings');
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('restore-pick').click();
  const buffer = Buffer.from(JSON.stringify(backup));
  await (await choosing).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-done')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Cook, / }).first()).toBeVisible();
}
