// Acceptance checks 2, 7 and 8, which check 12 runs again with the network off.
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { addHelper, amount, choose, markDay, openAt, openTab, tap, type } from './app';
import { COOK, exportCsv, openRestored } from './files';

export async function twoUnpaidShifts(page) {
  await openAt(page, '2026-06-30T09:00:00');
  await addHelper(page);
  await markDay(page, '10 June', 'All day: Absent');
  await openTab(page, 'Salary');
  await expect(page.getByText('26 working days, 52 shifts at ₹115.38')).toBeVisible();
  await expect(amount(page, 'deduction')).toHaveText('−₹230.77');
  await expect(amount(page, 'payable')).toHaveText('₹5,769.23');
  await expect(page.getByText('50 not marked')).toBeVisible();
}

export async function advanceAndOverpayment(page) {
  await openAt(page, '2026-06-30T09:00:00');
  await addHelper(page);
  const pay = async (typed, ...choices) => {
    await openTab(page, 'Payments');
    await tap(page, 'Add payment');
    for (const choice of choices) await choose(page, choice);
    await type(page, 'Amount', typed);
    await tap(page, 'Save');
    await openTab(page, 'Salary');
  };
  await pay('1000', 'Advance', 'This month');
  await pay('4000', 'UPI');
  await expect(amount(page, 'balance')).toHaveText('₹1,000.00');
  await pay('1500');
  await expect(amount(page, 'balance')).toHaveText('Overpaid by ₹500.00');
}

export async function csvWithMarathiNotes(page) {
  await openRestored(page, `/helpers/${COOK}/salary?month=2026-06`);
  await tap(page, 'PDF or CSV');
  await expect(page).toHaveURL(`/reports?helper=${COOK}&month=2026-06`);
  const download = await exportCsv(page);
  expect(download.suggestedFilename()).toBe('Cook-2026-06-Attendance.csv');
  const bytes = readFileSync(await download.path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(30);
  expect(data[0]).toEqual({
    Date: '2026-06-01',
    Weekday: 'Mon',
    'AM status': 'Present',
    'AM arrival': '07:45',
    'PM status': 'Present',
    'PM arrival': '',
    Notes: 'AM: आज उशीर झाला\nPM: दाल, "तड़का"\nकल छुट्टी 🙏',
  });
}
