import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { settleOn } from '@test/paydays';
import { renderApp } from '@test/render-app';
import { sharingControl } from '@test/stand-ins/packages/expo-sharing';
import { viewShotControl } from '@test/stand-ins/packages/react-native-view-shot';

async function paidForJune(home) {
  const id = await home.hire({ language: 'mr' });
  await settleOn(home, '2026-07-03', id, '2026-06');
  return id;
}
const openPaid = (url) => renderApp({ at: '2026-07-03T10:00:00', prepare: paidForJune, url });

test('the slip goes to the share sheet as one PNG, after a failure has been shown', async () => {
  await openPaid((id) => `/helpers/${id}/slip?month=2026-06`);
  expect(within(await screen.findByTestId('slip')).getByText('मिळाले')).toBeOnTheScreen();

  viewShotControl.failure = 'Out of memory';
  await fireEvent.press(screen.getByText('Share'));
  await screen.findByText('The slip wasn’t shared. Try again. (Out of memory)');
  await fireEvent.press(screen.getByText('Share'));
  await waitFor(() => expect(sharingControl.shared).toHaveLength(1));

  const [{ name, mimeType, bytes }] = sharingControl.shared;
  expect([name, mimeType]).toEqual(['Cook-2026-06-पावती.png', 'image/png']);
  expect(bytes.toString('latin1', 0, 4)).toBe('\x89PNG');
  expect(viewShotControl.captured).toEqual(['slip']);
  expect(screen.queryByText(/wasn’t shared/)).toBeNull();
});

test('the year’s payments go to the share sheet as a PDF', async () => {
  await openPaid((id) => `/year?helper=${id}&year=2026`);
  await fireEvent.press(await screen.findByText('PDF of payments'));
  await waitFor(() => expect(sharingControl.shared).toHaveLength(1));
  expect(sharingControl.shared[0]).toMatchObject({
    name: 'Cook-Payments-in-2026.pdf',
    mimeType: 'application/pdf',
    text: expect.stringContaining('I received the payments listed here, ₹6,000.00 in all.'),
  });
});
