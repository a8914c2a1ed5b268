import type { Records, TableName } from '../domain/records';

/** One row added, replaced or removed. Swapping `before` and `after` undoes it. */
export type ChangeTo<Name extends TableName> = {
  table: Name;
  before: Records[Name] | null;
  after: Records[Name] | null;
};
export type Change = { [Name in TableName]: ChangeTo<Name> }[TableName];

export const changed = <Name extends TableName>(
  table: Name,
  before: Records[Name] | null | undefined,
  after: Records[Name] | null,
) => ({ table, before: before ?? null, after }) as Change;

export const added = <Name extends TableName>(table: Name, row: Records[Name]) =>
  changed(table, null, row);

export const removed = <Name extends TableName>(table: Name, row: Records[Name]) =>
  changed(table, row, null);

export const changesTo = <Name extends TableName>(changes: Change[], table: Name) =>
  changes.filter((change) => change.table === table) as ChangeTo<Name>[];

/** Both the old and the new form of every row that changes in some tables. */
export const rowsTouched = <Name extends TableName>(changes: Change[], ...tables: Name[]) =>
  tables
    .flatMap((table) => changesTo(changes, table))
    .flatMap(({ before, after }) => [before, after])
    .filter((row) => row !== null);

/** Some rows of a table as they will be once the changes are made. */
export function afterChanges<Name extends TableName>(
  changes: Change[],
  table: Name,
  rows: Records[Name][],
) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const { before, after } of changesTo(changes, table)) {
    if (after) byId.set(after.id, after);
    else if (before) byId.delete(before.id);
  }
  return [...byId.values()];
}
