import { Refusal } from '../../domain/refusal';
import type { Db } from '../../storage/connection';
import { rowsById, TABLE_NAMES } from '../../storage/rows';
import { changed, changesTo, type Change } from '../change';
import type { Command } from '../command';

const sortedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;
const contentOf = (row: unknown) => JSON.stringify(row ?? null, sortedKeys);

/** Undoing over a later edit would silently lose that edit. */
async function refuseIfChangedSince(db: Db, changes: Change[]) {
  for (const table of TABLE_NAMES) {
    const expected = new Map(
      changesTo(changes, table).map(({ before, after }) => [(after ?? before)?.id ?? '', after]),
    );
    if (expected.size === 0) continue;
    const rows = new Map(
      (await rowsById(db, table, [...expected.keys()])).map((row) => [row.id, row]),
    );
    for (const [id, row] of expected) {
      if (contentOf(rows.get(id)) !== contentOf(row)) throw new Refusal({ code: 'changedSince' });
    }
  }
}

/** Takes back an earlier command, last step first, under the same guards as any other write. */
export const undo: Command<Change[][]> = async ({ db, write }, steps) => {
  for (const changes of [...steps].reverse()) {
    await refuseIfChangedSince(db, changes);
    await write(changes.map(({ table, before, after }) => changed(table, after, before)));
  }
};
