import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { fixture } from '@test/backups';
import { recordsOf } from '@test/invariants';
import { renderApp } from '@test/render-app';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { pickerControl } from '@test/stand-ins/packages/expo-document-picker';
import { fileControl } from '@test/stand-ins/packages/expo-file-system';
import { sharingControl } from '@test/stand-ins/packages/expo-sharing';
import * as writer from '@/documents/backup/writer';
import { listCopies, makeSafetyCopy } from '@/ledger/copies';

const HOUSEHOLD = { name: 'backup.json', content: fixture('backups/good/household.json') };
const withNanny = (url) => renderApp({ url, prepare: (home) => home.hire({ name: 'Nanny' }) });
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const saved = () => readdirSync(fileControl.outside('Backups'));
const namesIn = async (app) => (await recordsOf(app)).helpers.map(({ name }) => name);

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  await fireEvent.press(control);
}

function fillDisk() {
  fileControl.beforeWrite = () => {
    throw new Error('No space left on device');
  };
}

test('a backup counts only once it is in the folder and has been read back', async () => {
  await withNanny('/settings');
  fileControl.pickedFolder = null;
  await press('Save a backup');
  await waitFor(() => expect(screen.getByTestId('backup-save')).toBeEnabled());
  expect(screen.queryByText(/not saved/)).toBeNull();

  fileControl.pickedFolder = 'Backups';
  fileControl.beforeWrite = (text) => text.slice(0, 100);
  await press('Save a backup');
  await see(/not saved.*differs from what was written/);
  expect(saved()).toEqual([]);
  await see('No backup yet');

  fileControl.beforeWrite = (text) => text;
  await press('Save a backup');
  await see(/^Last backup: 24 June 2026/);
  expect(saved()).toEqual([expect.stringMatching(/^helper-ledger-2026-06-24-09\d{4}\.json$/)]);
  const file = JSON.parse(readFileSync(`${fileControl.outside('Backups')}/${saved()[0]}`, 'utf8'));
  expect(file).toMatchObject({ helpers: [{ name: 'Nanny' }], settings: { theme: 'device' } });
});

test('a backup that is too large to restore is kept, but says so and does not count', async () => {
  const parts = Array(34).fill('अ'.repeat(1024 * 1024));
  expect([writer.isOverLimit(parts), writer.isOverLimit(parts.slice(1))]).toEqual([true, false]);

  jest.spyOn(writer, 'isOverLimit').mockReturnValueOnce(true);
  await withNanny('/settings');
  await press('Save a backup');
  await see(/too large to restore/);
  expect(saved()).toHaveLength(1);
  await see('No backup yet');
});

test('Home’s offer shares a backup, and stays until the user says that it was sent', async () => {
  await renderApp({ at: '2026-07-02T09:00:00', prepare: (home) => home.hire() });
  await press('Send a backup');
  await press('Not yet');
  await press('Send a backup');
  await press('Yes, sent');
  await waitFor(() => expect(screen.queryByText(/backup/)).toBeNull());
  expect(sharingControl.shared[1].mimeType).toBe('application/json');
  expect(JSON.parse(sharingControl.shared[1].text).helpers).toMatchObject([{ name: 'Cook' }]);
});

test('a pick that is cancelled, fails, is too large or is declined changes nothing', async () => {
  const app = await withNanny('/settings');
  for (const [picked, message] of [
    [new Error('Provider is offline'), /could not be opened.*Provider is offline/],
    [{ ...HOUSEHOLD, size: 100 * 1024 * 1024 + 1 }, /over 100 MB/],
    [{ name: 'a', content: fixture('backups/bad/unknown-status.json') }, /^Attendance.*\(Cook, /],
  ]) {
    pickerControl.picked = picked;
    await press('Restore from a file');
    await see(message);
  }
  pickerControl.picked = null;
  await press('Restore from a file');
  await waitFor(() => expect(screen.queryByTestId('restore-error')).toBeNull());
  pickerControl.picked = { ...HOUSEHOLD, size: undefined };
  await press('Restore from a file');
  await press('Keep my data');

  expect(await namesIn(app)).toEqual(['Nanny']);
  expect(readdirSync(fileControl.outside('Download'))).toContain('backup.json');
  expect(readdirSync(sqliteControl.device, { recursive: true }).join()).not.toContain('cache/');
});

test('a restore says what it would lose, and is undone from its copy', async () => {
  const app = await withNanny('/settings');
  const before = await recordsOf(app);
  pickerControl.picked = HOUSEHOLD;
  await press('Restore from a file');
  await see(/^Helpers:\s1/);
  await press('Replace all data');
  await see('Backup restored');
  expect(await namesIn(app)).toContain('Cook');

  await press('Undo');
  await press('Replace all data');
  await see('Backup restored');
  expect(await recordsOf(app)).toEqual(before);
});

test('without a copy, a restore asks first', async () => {
  const app = await withNanny('/settings');
  fillDisk();
  pickerControl.picked = HOUSEHOLD;
  await press('Restore from a file');
  await press('Replace all data');
  await see(/can’t be undone.*No space left/);
  await press('Keep my data');
  expect(await namesIn(app)).toEqual(['Nanny']);
});

test('a helper is deleted only once a copy has been made', async () => {
  const app = await withNanny((id) => `/helpers/${id}/edit`);
  fillDisk();
  await press('Delete helper');
  await press('Delete');
  await see(/Nothing was deleted.*No space left/);
  expect(await namesIn(app)).toEqual(['Nanny']);

  fileControl.beforeWrite = (text) => text;
  await press('Delete helper');
  await press('Delete');
  await see('Add your first helper');
  expect(await listCopies()).toMatchObject([{ reason: 'delete' }]);
});

test('the daily copy waits for a quiet spell, and Home says when it fails', async () => {
  await withNanny('/');
  await see('Nanny');
  fillDisk();
  expect(screen.queryByText(/copy failed/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await see('Today’s automatic copy failed');
});

test('only Android offers a folder for the copies', async () => {
  await withNanny('/settings');
  await see('No backup yet');
  const name = /Daily copy to a folder/;
  if (Platform.OS === 'ios') return expect(screen.queryByText(name)).toBeNull();
  fileControl.pickedFolder = null;
  await press(name, 'switch');
  await waitFor(() => expect(screen.getByRole('switch', { name, checked: false })).toBeEnabled());
  fileControl.pickedFolder = 'Backups';
  await press(name, 'switch');
  await see('In “Backups”');
  expect(saved()).toHaveLength(1);
});

test('the newest copy can be saved when the database won’t open', async () => {
  await renderApp({
    prepare: async (home) => {
      await home.hire();
      await makeSafetyCopy(home.ledger, 'daily');
      sqliteControl.beforeStatement = () => {
        throw new Error('database disk image is malformed');
      };
    },
  });
  await press(/^Save the copy of/);
  await waitFor(() => expect(sharingControl.shared[0]?.text).toContain('"name":"Cook"'));
});
