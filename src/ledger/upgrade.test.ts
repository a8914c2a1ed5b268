// Starts the app as a later release would, with one more migration, on this release's database.
import { backupQuery, fixture, readBackup } from '@test/backups';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { fileControl } from '@test/stand-ins/packages/expo-file-system';
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { readStored } from '../platform/copy-store';
import { listCopies } from './copies';
import { openLedger } from './open-ledger';

jest.mock('../storage/migrations/migrations', () => {
  const { migrations } = jest.requireActual('../storage/migrations/migrations').default;
  return { migrations: { ...migrations, m9999: `update helpers set name = 'Migrated'` } };
});

const { format, version, exportedAt, ...records } = JSON.parse(fixture('formats/backup-1.json'));
const databaseFile = `${sqliteControl.directory}/ledger.db`;

function install() {
  mkdirSync(sqliteControl.directory, { recursive: true });
  copyFileSync('test/fixtures/formats/ledger-1.db', databaseFile);
  return readFileSync(databaseFile);
}

async function namesOnOpening() {
  const ledger = await openLedger();
  const { helpers } = await ledger.read(backupQuery);
  await ledger.close();
  return helpers.map(({ name }) => name);
}

test('an upgrade first copies the records as they were, and only once', async () => {
  install();
  expect(await namesOnOpening()).toContain('Migrated');
  await namesOnOpening();
  const copies = await listCopies();
  expect(copies).toMatchObject([{ reason: 'migration' }]);
  expect(readBackup(await readStored(copies[0].name)).backup).toMatchObject(records);
});

test('without room for the copy, the database is left as it was until there is', async () => {
  const bytes = install();
  fileControl.beforeWrite = () => {
    throw new Error('ENOSPC');
  };
  await expect(openLedger()).rejects.toThrow('ENOSPC');
  expect(readFileSync(databaseFile).equals(bytes)).toBe(true);

  fileControl.beforeWrite = (text) => text;
  expect(await namesOnOpening()).toContain('Migrated');
  expect(await listCopies()).toHaveLength(1);
});

test('a fresh install makes no copy', async () => {
  expect(await namesOnOpening()).toEqual([]);
  expect(await listCopies()).toEqual([]);
});
