import { arbitrarySteps, play } from '@test/arbitrary-ledger';
import { backupQuery, backupText, fixture, readBackup } from '@test/backups';
import { inOrder, recordsOf } from '@test/invariants';
import { largeBackup } from '@test/large-backup';
import { testLedger } from '@test/ledger';
import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { statementOf } from '../domain/statement';
import { TABLE_NAMES } from '../storage/rows';
import { deleteHelper } from './commands/delete-helper';
import { restore } from './commands/restore';
import { changeSettings } from './commands/settings';
import { exportBackup } from './export-backup';
import { accountsQuery } from './queries/accounts';
import { restorePreviewQuery } from './queries/restore-preview';
import { booksQuery } from './queries/statements';

const household = fixture('backups/good/household.json');
/** Written by the app, with records in every table. */
const full = fixture('formats/backup-1.json');
const tablesOf = (backup) => inOrder(Object.fromEntries(TABLE_NAMES.map((n) => [n, backup[n]])));
const filesIn = (folder) => readdirSync(`test/fixtures/${folder}`).map((f) => `${folder}/${f}`);

async function restored(text, today = '2026-07-03') {
  const app = await testLedger(today);
  const { backup, problem } = readBackup(text);
  expect(problem).toBeUndefined();
  await app.run(restore, backup);
  return { ...app, backup };
}

test.each([...filesIn('backups/good'), ...filesIn('cases').filter((f) => f.includes('.backup'))])(
  '%s restores',
  async (path) => {
    const app = await restored(fixture(path));
    expect(await recordsOf(app)).toEqual(tablesOf(app.backup));
  },
);

test.each([
  ['advance-over-allocated.json', { code: 'overAllocated', about: { helper: 'Cook' } }],
  ['attendance-export.csv', { code: 'notJson' }],
  ['cut-short.json', { code: 'notJson' }],
  ['finalised-without-snapshot.json', { code: 'snapshot' }],
  ['fraction-of-a-paisa.json', { code: 'invalid', name: 'amountPaise' }],
  ['impossible-date.json', { code: 'invalid', name: 'date', about: { date: undefined } }],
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

test('a file in another encoding is refused, but a typed U+FFFD comes back', async () => {
  const latin1 = Buffer.from(household.replace('Cook', 'Cuisinière'), 'latin1').toString();
  expect(readBackup(latin1).problem).toEqual({ code: 'encoding' });

  const app = await testLedger();
  const name = '\uFFFD "\\ \u2028\t🙂 ताई';
  await app.hire({ name });
  expect(readBackup(await backupText(app)).backup.helpers[0].name).toBe(name);
});

test('for any ledger, backup → restore → backup gives the same records and settings', async () => {
  const filled = new Set();
  async function check(steps) {
    const { app, rows } = await play(steps);
    const text = await backupText(app);
    const fresh = await restored(text);
    expect(await fresh.read(backupQuery)).toEqual(rows);
    expect(JSON.parse(await backupText(fresh))).toEqual(JSON.parse(text));
    expect((await app.read(restorePreviewQuery(fresh.backup))).newer).toEqual([]);
    for (const name of TABLE_NAMES) if (rows[name].length > 0) filled.add(name);
    await Promise.all([app.ledger.close(), fresh.ledger.close()]);
  }
  const numRuns = Number(process.env.RUNS ?? 15);
  await fc.assert(fc.asyncProperty(arbitrarySteps(), check), { numRuns, endOnFailure: true });
  expect(filled).toEqual(new Set(TABLE_NAMES));
});

const placesIn = (parent) =>
  Object.entries(parent).flatMap(([key, value]) => [
    { parent, key },
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

const ODD_VALUES = [
  ...[null, true, 0, -1, 0.5, 31, 1e12, 2 ** 53, '', ' ', '\0', '\uD800', 'x'.repeat(600)],
  ...[[], {}, [null], [1, 1], '__proto__', '2026-02-30', '1900-01-01', '2199-12-31', '2026-13'],
];

/** Changes one place in a file: to an odd value, to a like value, or by dropping or doubling it. */
function mutate(file, [where, how, which]) {
  const places = placesIn(file);
  const keys = [...new Set(places.map(({ key }) => key))];
  const alike = places.filter(({ key }) => key === keys[where % keys.length]);
  const { parent, key } = alike[which % alike.length];
  const other = alike[where % alike.length];
  if (how % 4 === 0) parent[key] = structuredClone(ODD_VALUES[which % ODD_VALUES.length]);
  else if (how % 4 === 1) parent[key] = JSON.parse(JSON.stringify(other.parent[key]));
  else if (!Array.isArray(parent)) delete parent[key];
  else if (how % 4 === 2) parent.splice(Number(key), 1);
  else parent.push(parent[key]);
}

test('no mutation of a backup crashes the reader or gets a broken ledger in', async () => {
  const app = await testLedger('2026-12-01');
  const outcomes = [];
  async function check(mutations) {
    const file = JSON.parse(full);
    for (const mutation of mutations) mutate(file, mutation);
    const { backup, problem } = readBackup(JSON.stringify(file));
    outcomes.push(problem?.code ?? 'accepted');
    if (problem) return;
    await app.run(restore, backup);
    expect(tablesOf(readBackup(await backupText(app)).backup)).toEqual(tablesOf(backup));
    for (const { advances, months } of await app.read(accountsQuery)) {
      expect(advances.filter(({ left }) => !(left >= 0))).toEqual([]);
      expect(months.filter(({ balance }) => !Number.isSafeInteger(balance))).toEqual([]);
    }
    for (const book of await app.read(booksQuery({ from: '2026-07', to: '2026-07' }))) {
      expect(statementOf(book, '2026-07', '2026-12-01').figures.payable).toBeGreaterThanOrEqual(0);
    }
  }
  const die = fc.noBias(fc.nat(99_999));
  const mutations = fc.array(fc.tuple(die, die, die), { minLength: 1, maxLength: 2 });
  const numRuns = Number(process.env.RUNS ?? 15) * 25;
  await fc.assert(fc.asyncProperty(mutations, check), { numRuns });
  expect(outcomes).toEqual(expect.arrayContaining(['accepted', 'invalid', 'reference']));
});

test('no cut or stray character in a backup crashes the reader', () => {
  const edit = fc.tuple(fc.nat(full.length - 3), fc.string({ unit: 'binary', maxLength: 3 }));
  fc.assert(
    fc.property(edit, ([at, stray]) => {
      expect(readBackup(full.slice(0, at)).problem).toEqual({ code: 'notJson' });
      const reading = readBackup(full.slice(0, at) + stray + full.slice(at + 1));
      expect(reading.backup ?? reading.problem).toBeDefined();
    }),
  );
});

test('a tap during an export is served before it ends, and is in the file', async () => {
  const app = await restored(largeBackup({ helpers: 2, days: 800 }));
  const order = [];
  let tap;
  const { parts } = await exportBackup(
    app.connection.read,
    () => new Date(),
    () => (tap ??= app.hire({ name: 'Nanny' }).then(() => order.push('tap'))),
  );
  expect([...order, 'export']).toEqual(['tap', 'export']);
  expect(tablesOf(readBackup(parts.join('')).backup)).toEqual(await recordsOf(app));
});

test('the preview counts what the device has and the backup lacks', async () => {
  const app = await testLedger('2026-06-10');
  const cook = await app.hire();
  await app.mark(cook, 'PRESENT', '2026-06-08', '2026-06-09');
  const { backup } = readBackup(await backupText(app, new Date('2026-06-10T12:00:00')));
  app.goTo('2026-06-11');
  await app.mark(cook, 'ABSENT_UNPAID', '2026-06-08 AM', '2026-06-11');
  await app.hire({ name: 'Nanny' });
  expect(await app.read(restorePreviewQuery(backup))).toEqual({
    onDevice: { helpers: 2, range: { from: '2026-06-08', to: '2026-06-11' } },
    newer: [
      { table: 'helpers', count: 1 },
      { table: 'salaryTerms', count: 1 },
      { table: 'schedules', count: 1 },
      { table: 'attendance', count: 3 },
    ],
  });
});

test('a restore brings the settings, but not the other device’s permission', async () => {
  const old = await testLedger();
  await old.run(changeSettings, { theme: 'dark', reminders: { permissionGranted: true } });
  const { settings } = await (await restored(await backupText(old))).read(backupQuery);
  expect(settings).toMatchObject({ theme: 'dark', reminders: { permissionGranted: false } });
});

test('deleting a helper takes all her records and no one else’s', async () => {
  const app = await restored(full, '2026-12-01');
  const nanny = await app.hire({ name: 'Nanny' });
  await app.mark(nanny, 'PRESENT', '2026-06-02');
  const before = await recordsOf(app);
  for (const { id } of app.backup.helpers) await app.run(deleteHelper, { helperId: id });
  const after = await recordsOf(app);
  for (const name of TABLE_NAMES) {
    expect(after[name]).toEqual(before[name].filter((row) => (row.helperId ?? row.id) === nanny));
  }
});
