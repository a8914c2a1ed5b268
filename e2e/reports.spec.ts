import { expect, test } from '@playwright/test';
import { amount, button, choose, openTab, tap, type } from './support/app';
import { csvWithMarathiNotes } from './support/checks';
import { COOK, exportCsv, openRestored, pickSheet } from './support/files';

test('acceptance check 8: the CSV keeps Marathi notes, with one row a day', ({ page }) =>
  csvWithMarathiNotes(page));

test('the statement goes to the print dialog, with users’ text as text', async ({ page }) => {
  await openRestored(page, '/reports?month=2026-06');
  await choose(page, 'सफाई <b>& "ताई"');
  await expect(page.getByText('₹1,750.00')).toBeVisible();
  // A headless browser has no print dialog, so this notes what it would have been given.
  await page.addInitScript(() => {
    window.print = () =>
      (window.top.printed = [window.top.document.title, document.body.innerText]);
  });
  await page.getByTestId('export-pdf').click();
  const [name, text] = await (await page.waitForFunction(() => window.printed)).jsonValue();
  expect(name).toBe('सफाई-b-ताई-2026-06-Salary-statement');
  for (const part of ['सफाई <b>& "ताई"', 'Windows <i>& fans', 'DRAFT', '₹1,750.00']) {
    expect(text).toContain(part);
  }
  await expect(page).not.toHaveTitle(name);
});

test('the table keeps the date in view, and a cell edits its shift', async ({ page }) => {
  await openRestored(page, `/helpers/${COOK}/table?month=2026-06`);
  await expect(page.getByRole('row')).toHaveCount(31);
  await tap(page, '25 June, evening, not marked');
  await choose(page, 'Evening: Absent');
  await expect(button(page, '25 June, evening, absent')).toBeVisible();

  const note = button(page, 'Notes, 2 June: AM: =1+1');
  await note.evaluate((cell) => cell.scrollIntoView({ block: 'center', inline: 'end' }));
  await expect(page.getByRole('columnheader', { name: 'AM status' })).not.toBeInViewport();
  await expect(page.getByRole('rowheader', { name: '2', exact: true })).toBeInViewport({
    ratio: 1,
  });
  await note.click();
  await type(page, 'Notes', 'उशीर');
  await tap(page, 'Save');
  await expect(button(page, 'Notes, 2 June: AM: उशीर')).toBeVisible();
  await openTab(page, 'Salary');
  await expect(amount(page, 'deduction')).toHaveText('−₹346.15');
});

test('an export imports as no change, and a typed sheet is previewed, saved and undone', async ({
  page,
}) => {
  await openRestored(page, `/reports?helper=${COOK}&month=2026-06`);
  const exported = await (await exportCsv(page)).path();
  // Scrolled to the very spot of the last click, a click here would be a double click.
  await button(page, /^Import attendance/).press('Enter');
  await pickSheet(page, exported);
  await expect(page.getByText('This file changes nothing')).toBeVisible();
  await expect(page.getByTestId('import-unchanged')).toHaveText('10');
  await expect(page.getByTestId('import-skipped')).toHaveText('0');

  const typed = 'Date;Morning;Evening\n10/6/26;P;\n15/6/26;A;खाडा\n16/6/26;half;P\n';
  await pickSheet(page, {
    name: 'june.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(typed),
  });
  await expect(page.getByText('Row 2 · 10 June 2026, morning')).toBeVisible();
  await expect(page.getByText('Absent → Present')).toBeVisible();
  await expect(page.getByText('“half” isn’t a status')).toBeVisible();
  await tap(page, 'Import 3 shifts');
  await expect(page.getByText('₹5,653.85')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('₹5,769.23')).toBeVisible();
});
