import { expect, test } from '@playwright/test';
import { button, choose, openAt, openTab, tap, type } from './support/app';
import { pickFile, saveBackup } from './support/backup';

test.use({ locale: 'mr-IN', colorScheme: 'dark' });

// April, May and June 2026 each have 26 working days.
test('three months in Marathi, with mistakes put right and a move to a new device', async ({
  page,
  browser,
}) => {
  test.slow();
  const sees = (text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  async function comeBackOn(day) {
    await page.clock.setSystemTime(new Date(`${day}T09:00:00+05:30`));
    await page.goto('/');
  }
  async function settle(name, amount, month) {
    await tap(page, `${name}चा हिशोब करा`);
    await tap(page, `${amount} नोंदवा आणि ${month} पक्का करा`);
    await sees(`${amount} नोंदवले`);
  }
  async function markAbsent(name, part) {
    await tap(page, `${name}साठी आणखी पर्याय`);
    await choose(page, `${part}: खाडा`);
    await sees(`${name}: ${part}, खाडा`);
  }

  await openAt(page, '2026-04-01T09:00:00');
  for (const [name, salary, shifts] of [
    ['आचारी', '6,000', 'दोन्ही'],
    ['धोबी', '२५००', 'सकाळ'],
    ['माळी', '₹ 1300', 'संध्याकाळ'],
  ]) {
    await button(page, 'मदतनीस जोडा').press('Enter');
    await type(page, 'नाव', name);
    await type(page, 'महिन्याचा पगार', salary);
    await choose(page, shifts);
    await tap(page, 'सेव्ह करा');
    await expect(button(page, name)).toBeVisible();
  }
  await markAbsent('धोबी', 'सकाळ');
  await tap(page, 'मागे घ्या');
  await sees('एप्रिल ₹2,500');
  await markAbsent('आचारी', 'पूर्ण दिवस');

  await comeBackOn('2026-04-15');
  await tap(page, 'आचारीसाठी आणखी पर्याय');
  await tap(page, 'उचल द्या');
  await type(page, 'रक्कम', '2500');
  await choose(page, 'हप्त्यांनी');
  await type(page, 'दर महिन्याला', '1000');
  await tap(page, 'सेव्ह करा');
  await sees('उचल बाकी ₹2,500');

  await comeBackOn('2026-05-02');
  await tap(page, /^हजेरी भरा/);
  await tap(page, 'बाकी सगळे दिवस आले');
  await settle('आचारी', '₹4,769.23', 'एप्रिल');
  await settle('धोबी', '₹2,500', 'एप्रिल');
  await settle('माळी', '₹1,300', 'एप्रिल');
  await markAbsent('धोबी', 'सकाळ');

  await comeBackOn('2026-06-02');
  await settle('आचारी', '₹5,000', 'मे');
  await settle('धोबी', '₹2,403.85', 'मे');
  await settle('माळी', '₹1,300', 'मे');

  // The absence in May, already cut from the pay, was a mistake.
  await comeBackOn('2026-06-03');
  await tap(page, 'धोबी');
  await tap(page, 'मागचा महिना');
  await openTab(page, 'पगार');
  await tap(page, 'पुन्हा उघडा');
  await tap(page.getByRole('dialog'), 'पुन्हा उघडा');
  await openTab(page, 'कॅलेंडर');
  await tap(page, /^2 मे, सकाळ/);
  await choose(page, 'सकाळ: हजर');
  await sees('धोबी: 2 मे, सकाळ, हजर');

  await comeBackOn('2026-07-02');
  await tap(page, 'सेटिंग्ज');
  const backup = await saveBackup(page);

  page = await browser.newPage();
  await openAt(page, '2026-07-02T10:00:00');
  await pickFile(page, backup, button(page, 'बॅकअपमधून रिस्टोअर करा'));
  await page.getByTestId('restore-confirm').click();
  await sees('उचल बाकी ₹500');
  await sees('मे: धोबीला ₹96.15 द्यायचे');
  await settle('आचारी', '₹5,500', 'जून');
  await settle('धोबी', '₹96.15', 'मे');
  await settle('धोबी', '₹2,500', 'जून');
  await settle('माळी', '₹1,300', 'जून');
  await expect(page.getByText(/द्यायचे|उचल बाकी/)).toHaveCount(0);
  await page.close();
});
