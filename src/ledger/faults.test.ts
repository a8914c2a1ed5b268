import { backupQuery, backupText, fixture, readBackup } from '@test/backups';
import { largeBackup } from '@test/large-backup';
import { testLedger } from '@test/ledger';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { sql } from 'drizzle-orm';
import { openDatabaseAsync } from 'expo-sqlite';
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { failureText } from '../i18n/problems';
import { english } from '../i18n/words';
import { migrate } from '../storage/migrate';
import { deleteHelper } from './commands/delete-helper';
import { finaliseMonth } from './commands/periods';
import { restore } from './commands/restore';
import { NewerDatabase, openLedger } from './open-ledger';

const full = readBackup(fixture('formats/backup-1.json')).backup;
const household = readBackup(fixture('backups/good/household.json')).backup;
const databaseFile = `${sqliteControl.directory}/ledger.db`;

async function ledgerOf(backup) {
  const app = await testLedger('2027-01-05', 'ledger.db');
  await app.run(restore, backup);
  return app;
}

test.each([
  ['restore', household, restore, { ...full, savedAt: new Date() }],
  ['finalise', household, finaliseMonth, { helperId: household.helpers[0].id, month: '2026-06' }],
  ['deletion', full, deleteHelper, { helperId: full.helpers[0].id }],
])(
  'a failure at each statement of a %s leaves the file as it was',
  async (_, old, command, input) => {
    const app = await ledgerOf(old);
    const [records, bytes] = [await app.read(backupQuery), readFileSync(databaseFile)];
    const failed = [];
    for (;;) {
      let seen = 0;
      sqliteControl.beforeStatement = (source) => {
        if (seen++ !== failed.length) return;
        throw Object.assign(new Error('disk I/O error'), { source });
      };
      const error = await app.run(command, input).then(
        () => null,
        (thrown) => thrown.cause ?? thrown,
      );
      sqliteControl.beforeStatement = () => {};
      if (!error) break;
      expect(error.message).toBe('disk I/O error');
      failed.push(error.source);
      expect(await app.read(backupQuery)).toEqual(records);
      expect(readFileSync(databaseFile).equals(bytes)).toBe(true);
    }
    expect([failed[0], failed.at(-1)]).toEqual(['BEGIN', 'COMMIT']);
    expect(await app.read(backupQuery)).not.toEqual(records);
  },
);

test('a full disk leaves the old data whole, is named, and is recovered from', async () => {
  const app = await ledgerOf(full);
  const before = await app.read(backupQuery);
  const limitPages = (pages) =>
    app.connection.read((db) => db.run(sql.raw(`pragma max_page_count = ${pages}`)));
  const large = readBackup(largeBackup({ helpers: 2, days: 800 })).backup;

  // SQLite raises the limit to the size that the file has now.
  await limitPages(1);
  const error = await app.run(restore, large).catch((thrown) => thrown);
  expect(failureText(english, error)).toMatch(/storage is full/);
  expect(await app.read(backupQuery)).toEqual(before);

  await limitPages(1e6);
  await app.run(restore, large);
  expect((await app.read(backupQuery)).attendance).toHaveLength(large.attendance.length);
});

test('a database from a newer release is refused untouched', async () => {
  const app = await ledgerOf(full);
  await app.connection.read((db) => db.run(sql`pragma user_version = 999`));
  await app.ledger.close();
  const bytes = readFileSync(databaseFile);
  await expect(openLedger()).rejects.toBeInstanceOf(NewerDatabase);
  expect(readFileSync(databaseFile).equals(bytes)).toBe(true);
});

test('a migration waits for its copy, and one that fails changes nothing', async () => {
  await (await ledgerOf(full)).ledger.close();
  const bytes = readFileSync(databaseFile);
  const sqlite = await openDatabaseAsync('ledger.db');
  const { user_version: applied } = await sqlite.getFirstAsync('pragma user_version');
  const adding = (source) => [...Array(applied).fill(''), source];

  const noRoom = () => Promise.reject(new Error('no room'));
  await expect(migrate(sqlite, noRoom, adding('drop table plans'))).rejects.toThrow('no room');
  await expect(migrate(sqlite, undefined, adding('delete from helpers'))).rejects.toThrow(/broken/);
  expect(readFileSync(databaseFile).equals(bytes)).toBe(true);
});

// Every later release must keep passing these. Add files for a new format, and never remake them.
describe('the first format', () => {
  const { format, version, exportedAt, ...records } = JSON.parse(fixture('formats/backup-1.json'));

  test('its backup restores', async () => {
    expect(await (await ledgerOf(full)).read(backupQuery)).toMatchObject(records);
  });

  test('its database opens', async () => {
    mkdirSync(sqliteControl.directory, { recursive: true });
    copyFileSync('test/fixtures/formats/ledger-1.db', databaseFile);
    const app = await testLedger('2027-01-05', 'ledger.db');
    expect(await app.read(backupQuery)).toMatchObject(records);
    expect(readBackup(await backupText(app)).backup).toMatchObject(records);
  });
});
