import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';

test('a database that won’t open says so, and opens whole on a retry', async () => {
  await renderApp({
    prepare: async (home) => {
      await home.hire();
      sqliteControl.beforeStatement = () => {
        throw new Error('disk I/O error');
      };
    },
  });
  expect(await screen.findByText('The ledger won’t open')).toBeOnTheScreen();
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();

  sqliteControl.beforeStatement = () => {};
  await fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Cook')).toBeOnTheScreen();
});
