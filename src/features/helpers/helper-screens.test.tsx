import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';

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

test('an address for a helper who is not there says so', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ url: '/helpers/nobody/salary' });
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
