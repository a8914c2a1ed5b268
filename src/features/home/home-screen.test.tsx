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
