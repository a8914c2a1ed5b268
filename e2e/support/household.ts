import { expect } from '@playwright/test';
import { openAt } from './app';
import { restoreFile } from './backup';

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

/** A backup of helpers who work both shifts from Monday to Saturday: `cook`, `cleaner` or `nanny`. */
export function backupOf(options) {
  const {
    ids = ['cook'],
    joinDate = '2026-06-01',
    endDate = null,
    paidLeaveDays = 0,
    payments = [],
  } = options;
  const version = (id) => ({ id, helperId: id, effectiveFrom: joinDate });
  const createdAt = `${joinDate}T09:00:00+05:30`;
  return {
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
}

/** Opens Home at a time, by restoring a backup made by `backupOf` from these options. */
export async function openHousehold(page, time, options = {}) {
  await openAt(page, time, '/settings');
  await restoreFile(page, JSON.stringify(backupOf(options)));
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Cook, / }).first()).toBeVisible();
}
