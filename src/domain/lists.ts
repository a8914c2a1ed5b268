export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number) {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export const totalPaise = (rows: readonly { amountPaise: number }[]) =>
  sumOf(rows, (row) => row.amountPaise);

/** A sorted copy. Keys compare by code unit, which is date order for ISO dates. */
export function sortedBy<T>(items: readonly T[], keyOf: (item: T) => string) {
  return [...items].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : keyOf(a) > keyOf(b) ? 1 : 0));
}

/** Oldest first. The id settles ties, so that the order of storage never shows. */
export const byDate = <T extends { date: string; id: string }>(rows: readonly T[]) =>
  sortedBy(rows, (row) => row.date + row.id);

/** `Map.groupBy`, which Hermes lacks. */
export function groupedBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key) {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
