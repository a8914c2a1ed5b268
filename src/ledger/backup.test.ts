import { readFileSync } from 'node:fs';
import { readBackup } from '@/documents/backup-reader';
import { testLedger } from '../../test/ledger';
import { sqliteControl } from '../../test/stand-ins/expo-sqlite-native';
import { finaliseMonth } from './commands/periods';
import { restore } from './commands/restore';
import { exportBackup } from './export-backup';
import { backupQuery } from './queries/backup';

const fixture = (path) => readFileSync(`test/fixtures/${path}`, 'utf8');
const household = fixture('backups/good/household.json');

test.each([
  'backups/good/household.json',
  'backups/good/saved-by-notepad.json',
  'cases/pay.backup.json',
  'cases/day-basis.backup.json',
])('%s restores', async (path) => {
  const { run, read } = await testLedger();
  const { backup, problem } = readBackup(fixture(path));
  expect(problem).toBeUndefined();
  await run(restore, backup);
  expect({ ...backup, settings: null }).toMatchObject({
    ...(await read(backupQuery)),
    settings: null,
  });
});

test.each([
  ['advance-over-allocated.json', { code: 'overAllocated', at: { table: 'allocations' } }],
  ['attendance-export.csv', { code: 'notJson' }],
  ['cut-short.json', { code: 'notJson' }],
  ['finalised-without-snapshot.json', { code: 'snapshot' }],
  ['fraction-of-a-paisa.json', { code: 'invalid', name: 'amountPaise' }],
  ['impossible-date.json', { code: 'invalid', name: 'date' }],
  ['missing-helper.json', { code: 'reference', name: 'helperId' }],
  ['newer-version.json', { code: 'version', name: '99' }],
  ['other-format.json', { code: 'format' }],
  ['shift-marked-twice.json', { code: 'duplicate', at: { table: 'attendance', number: 12 } }],
  ['unknown-status.json', { code: 'invalid', name: 'status' }],
])('%s is refused', (file, problem) => {
  expect(readBackup(fixture(`backups/bad/${file}`))).toMatchObject({ problem });
});

test('an unknown key is refused by name', () => {
  const text = JSON.stringify({ ...JSON.parse(household), loans: [] });
  expect(readBackup(text).problem).toMatchObject({ code: 'unknownKey', name: 'loans' });
});

test('a ledger with a finalised month comes back the same', async () => {
  const old = await testLedger('2027-01-05');
  const { backup } = readBackup(household);
  await old.run(restore, backup);
  await old.run(finaliseMonth, { helperId: backup.helpers[0].id, month: '2026-06' });
  const before = await old.read(backupQuery);
  expect(before.periods[0].status).toBe('FINALISED');
  const fresh = await testLedger();
  await fresh.run(
    restore,
    readBackup((await exportBackup(old.connection.read, () => new Date())).text).backup,
  );
  expect(await fresh.read(backupQuery)).toEqual(before);
});

test('a failure at any statement of a restore leaves the old data whole', async () => {
  const { run, read, hire } = await testLedger();
  await hire();
  const before = await read(backupQuery);
  const backup = {
    ...readBackup(household).backup,
    settings: { ...before.settings, theme: 'dark' },
  };
  let failures = 0;
  for (;;) {
    let seen = 0;
    sqliteControl.beforeStatement = () => {
      if (seen++ === failures) throw new Error('database or disk is full');
    };
    const failed = await run(restore, backup).then(
      () => false,
      () => true,
    );
    sqliteControl.beforeStatement = () => {};
    if (!failed) break;
    expect(await read(backupQuery)).toEqual(before);
    failures++;
  }
  expect(failures).toBeGreaterThan(20);
});
