import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';

test('a fresh install asks for the first helper', async () => {
  await renderApp();
  expect(await screen.findByText('Add your first helper')).toBeOnTheScreen();
});

test('one tap marks a shift present, and Undo takes it back', async () => {
  const app = await renderApp({ prepare: (home) => home.hire() });
  const present = async () => (await app.statement(app.prepared, '2026-06')).figures.counts.PRESENT;

  await fireEvent.press(await screen.findByTestId(`shift-${app.prepared}-AM`));
  expect(await screen.findByText('Cook: morning marked present')).toBeOnTheScreen();
  expect(await present()).toBe(1);

  await fireEvent.press(screen.getByText('Undo'));
  await screen.findByText('Undone');
  expect(await present()).toBe(0);
});

test('a write that fails is shown, and the tile goes back', async () => {
  const app = await renderApp({ prepare: (home) => home.hire() });
  const tile = await screen.findByTestId(`shift-${app.prepared}-AM`);
  sqliteControl.beforeStatement = (source) => {
    if (source.includes('insert into')) throw new Error('database or disk is full');
  };

  await fireEvent.press(tile);
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(tile).toHaveTextContent(/Tap if came/);
});

test('last month is settled from Home, and Undo opens it again', async () => {
  const app = await renderApp({ at: '2026-07-03T09:00:00', prepare: (home) => home.hire() });
  const june = () => app.statement(app.prepared, '2026-06');

  await fireEvent.press(await screen.findByLabelText('Settle with Cook'));
  await fireEvent.press(await screen.findByText('Record ₹6,000 and finalise June'));
  expect(await screen.findByLabelText('Slip for Cook')).toBeOnTheScreen();
  expect(await june()).toMatchObject({ finalised: true, balance: 0 });

  await fireEvent.press(await screen.findByText('Undo'));
  expect(await screen.findByText('June: ₹6,000 due to Cook')).toBeOnTheScreen();
  expect(await june()).toMatchObject({ finalised: false, balance: 6000_00 });
});
