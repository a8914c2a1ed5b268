import { fireEvent, screen } from '@testing-library/react-native';
import { COOK } from '@test/ledger';
import { renderApp } from '@test/render-app';
import { changeTerms } from '@/ledger/commands/terms';

test('a name and a salary are enough to add a helper', async () => {
  await renderApp({ url: '/helpers/new' });
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Cook');
  await fireEvent.changeText(screen.getByLabelText('Monthly salary'), '₹ 6,000');
  expect(await screen.findByText('Pay for June')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByLabelText('Cook, June ₹6,000. See why')).toBeOnTheScreen();
});

test('a day marked absent on the calendar shows in the breakdown', async () => {
  await renderApp({ prepare: (home) => home.hire(), url: (id) => `/helpers/${id}/calendar` });
  await fireEvent.press(await screen.findByLabelText(/^10 June, morning/));
  await fireEvent.press(await screen.findByLabelText('All day: Absent'));
  await screen.findByText('Undo');
  await fireEvent.press(screen.getByText('Salary'));
  expect(await screen.findByTestId('amount-payable')).toHaveTextContent('₹5,769.23');
  expect(screen.getByText('10 June · ₹6,000 × 2 ÷ 52 = ₹230.77')).toBeOnTheScreen();
});

test('terms moved to an earlier date take that date’s salary, and keep what was changed', async () => {
  await renderApp({
    url: (id) => `/helpers/${id}/terms`,
    async prepare(home) {
      const helperId = await home.hire();
      const raise = { effectiveFrom: '2026-06-16', monthlyAmountPaise: 7000_00 };
      await home.run(changeTerms, { ...COOK, ...raise, helperId });
      return helperId;
    },
  });
  expect(await screen.findByLabelText('Monthly salary')).toHaveDisplayValue('7,000');
  await fireEvent.press(screen.getByLabelText('Sunday'));
  await fireEvent.press(screen.getByLabelText(/^Effective from/));
  await fireEvent.press(await screen.findByLabelText('8 June 2026'));
  expect(screen.getByLabelText('Monthly salary')).toHaveDisplayValue('6,000');
  expect(screen.getByLabelText('Sunday')).toBeChecked();
});

test('an address for a helper who is not there says so', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ url: '/helpers/nobody/salary' });
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
