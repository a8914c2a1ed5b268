import { sql } from 'drizzle-orm';
import { openConnection } from './open';

const pause = () => new Promise((resolve) => setTimeout(resolve, 5));
const count = async (db) => (await db.values(sql`select count(*) from preferences`))[0][0];
const add = (db, key) => db.run(sql`insert into preferences values (${key}, '1')`);

test('a read sees the transactions asked for before it, and no part of any other', async () => {
  const { read, transaction } = await openConnection(':memory:');
  const slowRead = () =>
    read(async (db) => {
      const first = await count(db);
      await pause();
      return [first, await count(db)];
    });
  const outcomes = await Promise.allSettled([
    slowRead(),
    read(count),
    transaction((db) => add(db, 'kept').then(pause)),
    slowRead(),
    transaction(async (db) => {
      await add(db, 'rolled back');
      await pause();
      throw new Error('disk full');
    }),
    slowRead(),
  ]);
  expect(outcomes.map(({ value, reason }) => reason?.message ?? value)).toEqual([
    [0, 0],
    0,
    undefined,
    [1, 1],
    'disk full',
    [1, 1],
  ]);
});
