import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { button, choose, markDay, tap } from './support/app';
import { advanceOf, openHousehold } from './support/household';

/** The share of two PNGs that differs, at a size too small for the smoothing of text to matter. */
const differenceOf = (page, ...pngs) =>
  page.evaluate(
    async (sources) => {
      const images = sources.map((src) => Object.assign(new Image(), { src }));
      await Promise.all(images.map((image) => image.decode()));
      const [width, height] = [55, 140];
      const [a, b] = images.map((image) => {
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.imageSmoothingQuality = 'high';
        context.drawImage(image, 0, 0, width, height);
        return context.getImageData(0, 0, width, height).data;
      });
      return a.filter((value, index) => Math.abs(value - b[index]) > 30).length / a.length;
    },
    pngs.map((png) => `data:image/png;base64,${png.toString('base64')}`),
  );

test.describe(() => {
  test.use({ viewport: { width: 360, height: 1100 }, deviceScaleFactor: 3, colorScheme: 'dark' });

  test('the slip is in her language, says received once paid, and downloads as shown', async ({
    page,
  }) => {
    await openHousehold(page, '2026-07-03T09:00:00', { payments: [advanceOf(4000_00, 1000_00)] });
    await page.goto('/helpers/cook/calendar?month=2026-06');
    await markDay(page, '10 June', 'All day: Absent');
    await page.goto('/helpers/cook/slip?month=2026-06');
    const slip = page.getByTestId('slip');
    await expect(page.getByTestId('slip-headline')).toHaveText('To be paid₹5,769.23');
    await expect(slip).toHaveCSS('background-color', 'rgb(255, 255, 255)');

    await tap(page, 'Language of the slip: English');
    await choose(page, 'मराठी');
    await expect(slip).toContainText('खाडा: 10 जून');
    await page.goto('/helpers/cook/settle?month=2026-06');
    await choose(page, '₹4,800');
    await tap(page, /^Record ₹4,800/);
    await expect(page.getByTestId('toast')).toBeVisible();

    await page.goto('/helpers/cook/slip?month=2026-06');
    await expect(page.getByTestId('slip-headline')).toHaveText('मिळाले· 3 जुलै · UPI₹4,800');
    await expect(page.getByTestId('slip-sum').getByTestId('slip-line')).toHaveText([
      '₹6,000.00',
      '−₹230.77',
      'कापले नाही',
      '+₹30.77',
      '−₹1,000.00',
    ]);
    await expect(page.getByTestId('slip-total')).toHaveText('₹4,800.00');
    await expect(page.getByTestId('slip-advance-left')).toHaveText('₹3,000.00');

    const downloading = page.waitForEvent('download');
    await tap(page, 'Share');
    const download = await downloading;
    expect(download.suggestedFilename()).toBe('Cook-2026-06-पावती.png');
    const difference = await differenceOf(
      page,
      readFileSync(await download.path()),
      await slip.screenshot(),
    );
    expect(difference).toBeLessThan(0.01);
  });
});

test('the helper form sets the language of the slip', async ({ page }) => {
  await openHousehold(page, '2026-07-03T09:00:00');
  await page.goto('/helpers/cook/edit');
  await choose(page, 'हिन्दी');
  await tap(page, 'Save');
  await expect(page).toHaveURL('/');
  await page.goto('/helpers/cook/slip?month=2026-06');
  await expect(page.getByTestId('slip-headline')).toHaveText('मिलने बाकी₹6,000');
  await page.goto('/helpers/cook/slip?month=2026-05');
  await expect(page.getByText('No slip for May 2026')).toBeVisible();
  await expect(button(page, 'Share')).toHaveCount(0);
});

test('the year switches between helpers and years, and prints its payments', async ({ page }) => {
  await page.addInitScript(() => (window.print = () => (top.printed = document.body.innerText)));
  const salary = {
    ...advanceOf(5000_00),
    id: 'salary',
    type: 'SALARY',
    periodMonth: '2026-06',
    date: '2026-07-01',
  };
  await openHousehold(page, '2027-01-05T09:00:00', {
    ids: ['cook', 'cleaner'],
    payments: [advanceOf(4000_00), salary],
  });
  await page.goto('/year');
  await expect(page.getByTestId('year-payable')).toHaveText('₹9,000.00');
  await expect(page.getByText('No payment is dated in 2027.')).toBeVisible();

  await tap(page, 'Previous year');
  await expect(page.getByTestId('year-payable')).toHaveText('₹63,000.00');
  await expect(button(page, 'Previous year')).toBeDisabled();
  await choose(page, 'Cook');
  await expect(page).toHaveURL(/helper=cook/);
  await page.reload();
  await expect(page.getByTestId('year-due')).toHaveText('₹37,000.00');
  await expect(page.getByRole('img', { name: /^Pay by month/ })).toHaveAccessibleName(
    /June: Paid or from advances ₹5,000, Still to pay ₹1,000\. July: Still to pay ₹6,000/,
  );

  await tap(page, 'PDF of payments');
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toContain('I received the payments listed here, ₹9,000.00 in all.');

  await tap(page, 'June, ₹6,000.00, ₹1,000 still to pay, 52 not marked');
  await expect(page).toHaveURL('/helpers/cook/salary?month=2026-06');
  await page.goto('/year?helper=cook&year=2020');
  await expect(page.getByText('Nothing recorded in 2020')).toBeVisible();
  await page.goto('/year?helper=nobody');
  await expect(page.getByText('Nothing here')).toBeVisible();
});
