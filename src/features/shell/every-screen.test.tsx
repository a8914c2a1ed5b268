// A browser draws what a phone refuses, such as text outside a Text, so each screen opens here too.
import { screen } from '@testing-library/react-native';
import { lendOn } from '@test/paydays';
import { renderApp } from '@test/render-app';
import { saveExtra } from '@/ledger/commands/extras';
import { archiveHelper } from '@/ledger/commands/helpers';

async function prepare(home) {
  const helperId = await home.hire({ paidLeaveDays: 1 });
  const advance = await lendOn(home, '2026-06-20', helperId, 4000_00, 1000_00);
  await home.mark(helperId, 'ABSENT_UNPAID', '2026-06-10');
  const bonus = { date: '2026-06-20', kind: 'BONUS', amountPaise: 500_00, description: 'Diwali' };
  await home.run(saveExtra, { ...bonus, helperId });
  await home.run(archiveHelper, { helperId, lastDay: '2026-07-02' });
  return { helperId, advance };
}

test.each([
  ['payments', /₹4,000/],
  ['extras', /Diwali/],
  ['payment', 'Save'],
  ['extra', 'Save'],
  ['advance', /₹4,000/],
  ['allocate', 'Save'],
  ['repay', 'Save'],
  ['settle', /₹5,269.23/],
  ['final', /₹2,713.67/],
  ['terms', 'Save'],
  ['shift', 'Save'],
  ['range', /Cook/],
  ['swap', /Cook/],
  ['import', /Cook/],
])('%s opens on a phone', async (page, text) => {
  const errors = jest.spyOn(console, 'error');
  const url = ({ helperId, advance }) => {
    const payment = ['advance', 'allocate', 'repay'].includes(page) ? `&payment=${advance}` : '';
    return `/helpers/${helperId}/${page}?month=2026-06&date=2026-06-14&shift=AM${payment}`;
  };
  await renderApp({ at: '2026-07-03T09:00:00', prepare, url });
  await screen.findAllByText(text);
  expect(errors).not.toHaveBeenCalled();
});
