import { readBackup } from '@test/backups';
import { recordsOf } from '@test/invariants';
import { testLedger } from '@test/ledger';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { fileControl } from '@test/stand-ins/packages/expo-file-system';
import { sql } from 'drizzle-orm';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { pickFolder } from '../platform/backup-file';
import { readStored } from '../platform/copy-store';
import { answerOffer, noteBackup } from './commands/backup-status';
import { savePayment } from './commands/payments';
import { finaliseMonth } from './commands/periods';
import { restore } from './commands/restore';
import { keepCopiesIn, listCopies, makeDailyCopy, makeSafetyCopy } from './copies';
import { exportBackup } from './export-backup';
import { backupOfferQuery, copyFolderQuery } from './queries/backup-status';

afterEach(() => jest.useRealTimers());

async function household() {
  const app = await testLedger('2026-06-01', 'ledger.db');
  const cook = await app.hire();
  function goTo(day) {
    app.goTo(day);
    jest.useFakeTimers({ now: new Date(`${day}T09:00:00`) });
  }
  goTo('2026-06-01');
  async function workDays(from, to) {
    for (let day = from; day <= to; day++) {
      const date = `2026-06-${String(day).padStart(2, '0')}`;
      goTo(date);
      await app.mark(cook, 'PRESENT', date);
      await makeDailyCopy(app.ledger);
    }
  }
  return { ...app, cook, goTo, workDays };
}

const listed = async () =>
  (await listCopies()).map(({ day, reason }) => `${day.slice(8)} ${reason}`);

test('a daily copy is made once a day, and only if something changed', async () => {
  const app = await household();
  await app.workDays(1, 1);
  await app.mark(app.cook, 'ABSENT_UNPAID', '2026-06-01 PM');
  for (const day of ['2026-06-01', '2026-06-02', '2026-06-03']) {
    app.goTo(day);
    await makeDailyCopy(app.ledger);
  }
  expect(await listed()).toEqual(['02 daily', '01 daily']);

  const fresh = await testLedger();
  await fresh.run(restore, readBackup(await readStored((await listCopies())[0].name)).backup);
  expect(await recordsOf(fresh)).toEqual(await recordsOf(app));
});

test('an empty ledger is not copied', async () => {
  await makeSafetyCopy((await testLedger()).ledger, 'restore');
  expect(await listed()).toEqual([]);
});

test('each kind of copy is pruned apart, by the order made, even if the clock goes back', async () => {
  const app = await household();
  await app.workDays(1, 9);
  for (const day of ['20', '20', '21', '10']) {
    app.goTo(`2026-06-${day}`);
    await makeSafetyCopy(app.ledger, 'import');
  }
  expect(await listed()).toEqual([
    ...['10 import', '21 import', '20 import'],
    ...[9, 8, 7, 6, 5, 4, 3].map((day) => `0${day} daily`),
  ]);
});

test('the copy made before a restore does not push out the copy that is being restored', async () => {
  const app = await household();
  const { name } = await makeSafetyCopy(app.ledger, 'restore');
  for (let more = 0; more < 2; more++) await makeSafetyCopy(app.ledger, 'restore');
  await makeSafetyCopy(app.ledger, 'restore', { sparing: name });
  expect((await listCopies()).map((copy) => copy.name)).toContain(name);
  await makeSafetyCopy(app.ledger, 'restore');
  expect(await listCopies()).toHaveLength(3);
});

function fullDisk() {
  throw new Error('ENOSPC: no space left on device');
}

test.each([
  ['cut short', (text) => text.slice(0, -9), /differs/],
  ['refused by a full disk', fullDisk, /ENOSPC/],
])('a copy that is %s prunes nothing, leaves nothing and is tried again', async (_, spoil, why) => {
  const app = await household();
  await app.workDays(1, 7);
  const before = await listed();
  fileControl.beforeWrite = spoil;
  await expect(app.workDays(8, 8)).rejects.toThrow(why);
  expect(await listed()).toEqual(before);
  expect(readdirSync(`${sqliteControl.device}/cache`)).toEqual([]);
  fileControl.beforeWrite = (text) => text;
  await makeDailyCopy(app.ledger);
  expect((await listed())[0]).toBe('08 daily');
});

test('a chosen folder gets the daily copies, keeps other files, and reports going missing', async () => {
  const app = await household();
  const folder = fileControl.outside('Backups');
  const ofEarlierInstall = 'helper-ledger-2025-01-01-0900-daily-1.json';
  writeFileSync(`${folder}/${ofEarlierInstall}`, '{}');
  await keepCopiesIn(app.ledger, await pickFolder());
  expect(readdirSync(folder)).toHaveLength(2);
  await app.workDays(1, 9);
  const daily = (await listCopies()).map(({ name }) => name).reverse();
  expect(readdirSync(folder)).toEqual([ofEarlierInstall, ...daily]);

  rmSync(folder, { recursive: true });
  await app.workDays(10, 10);
  expect((await listed())[0]).toBe('10 daily');
  expect((await app.read(copyFolderQuery)).failure).toMatch(/ENOENT/);
  fileControl.outside('Backups');
  await app.workDays(11, 11);
  expect((await app.read(copyFolderQuery)).failure).toBeUndefined();
});

test('a database from before a migration is copied as the backup that its release wrote', async () => {
  const app = await household();
  await app.connection.read(async (db) => {
    await db.run(sql`drop table repayments`);
    await db.run(sql`alter table helpers drop column gaps`);
  });
  const { name } = await makeSafetyCopy(app.ledger, 'migration');
  expect(readBackup(await readStored(name)).backup).toMatchObject({
    helpers: [{ name: 'Cook', archived: false, gaps: [] }],
    repayments: [],
  });
});

describe('Home’s offer of a backup', () => {
  const exported = (app) => exportBackup(app.connection.read, () => new Date());
  const backUp = async (app) => app.run(noteBackup, await exported(app));
  const pay = (app, amountPaise) =>
    app.run(savePayment, {
      ...{ helperId: app.cook, date: '2026-06-01', amountPaise, method: 'CASH' },
      ...{ type: 'SALARY', month: '2026-06' },
    });

  test('comes after the first payment only, and after each finalised month', async () => {
    const app = await household();
    await backUp(app);
    await pay(app, 100_00);
    expect(await app.read(backupOfferQuery)).toBe('firstPayment');
    await backUp(app);
    await pay(app, 200_00);
    expect(await app.read(backupOfferQuery)).toBeNull();
    for (const [month, day] of [
      ['2026-06', '2026-07-01'],
      ['2026-07', '2026-08-01'],
    ]) {
      app.goTo(day);
      await app.run(finaliseMonth, { helperId: app.cook, month });
      expect(await app.read(backupOfferQuery)).toBe('finalised');
      await app.run(answerOffer);
      expect(await app.read(backupOfferQuery)).toBeNull();
    }
  });

  test('comes 30 days after the first unsaved change, and a week after being put off', async () => {
    const app = await household();
    const offerOn = (day) => app.read(backupOfferQuery, day);
    await backUp(app);
    expect(await offerOn('2027-01-01')).toBeNull();
    await app.workDays(10, 11);
    expect([await offerOn('2026-07-09'), await offerOn('2026-07-10')]).toEqual([null, 'overdue']);
    app.goTo('2026-07-10');
    await app.run(answerOffer);
    expect([await offerOn('2026-07-16'), await offerOn('2026-07-17')]).toEqual([null, 'overdue']);
  });

  test('still comes for a change made between the export and the saving', async () => {
    const app = await household();
    const file = await exported(app);
    await app.mark(app.cook, 'PRESENT', '2026-06-01');
    await app.run(noteBackup, file);
    expect(await app.read(backupOfferQuery, '2026-07-01')).toBe('overdue');
  });
});
