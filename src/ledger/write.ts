import type { Db } from '../storage/connection';
import { deleteRows, putRows, TABLE_NAMES } from '../storage/rows';
import { changesTo, type Change } from './change';
import { guardAdvances, guardContracts, guardFinalisedMonths } from './guards';

/** Every command's writes pass through here, Undo's too, so no screen can get round a guard. */
export async function writeChanges(db: Db, changes: Change[]) {
  await guardFinalisedMonths(db, changes);
  await guardContracts(db, changes);
  await guardAdvances(db, changes);

  for (const table of TABLE_NAMES) {
    await putRows(
      db,
      table,
      changesTo(changes, table).flatMap(({ after }) => after ?? []),
    );
  }
  for (const table of [...TABLE_NAMES].reverse()) {
    const gone = changesTo(changes, table).flatMap(({ before, after }) =>
      before && !after ? before.id : [],
    );
    await deleteRows(db, table, gone);
  }
}
