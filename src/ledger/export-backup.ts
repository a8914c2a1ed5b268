import { writeBackup, type TableTexts } from '../documents/backup/writer';
import type { Connection } from '../storage/connection';
import { pagesOf, revisionOf } from '../storage/dump';
import { TABLE_NAMES } from '../storage/rows';
import type { Ledger } from './ledger';
import { readPreference } from './preferences';

export type Read = Connection['read'];
export type OnProgress = (fraction: number) => void;
export type Exported = { parts: string[]; at: Date; revision: number; isEmpty: boolean };

export const readerOf =
  (ledger: Ledger): Read =>
  (fetch) =>
    ledger.read({ key: [], fetch });

/**
 * The whole ledger as a backup file. It queues a page at a time, so a tap waits for one page at
 * most, and starts again if anything was written meanwhile, so the file is of one moment.
 */
export async function exportBackup(
  read: Read,
  now: () => Date,
  onProgress?: OnProgress,
): Promise<Exported> {
  const { revision, settings, tables } = await read(async (db) => {
    const tables = [];
    for (const name of TABLE_NAMES) tables.push({ name, pages: await pagesOf(db, name) });
    const settings = await readPreference(db, 'settings');
    return { revision: await revisionOf(db), settings, tables };
  });
  const at = now();
  const total = tables.flatMap(({ pages }) => pages ?? []).length;
  const texts: TableTexts = [];
  let done = 0;
  for (const { name, pages } of tables) {
    if (!pages) continue;
    const own = [];
    for (const page of pages) {
      const text = await read(async (db) => (await revisionOf(db)) === revision && page(db));
      if (text === false) return exportBackup(read, now, onProgress);
      if (text !== null) own.push(text);
      onProgress?.(++done / total);
    }
    texts.push([name, own]);
  }
  return { parts: writeBackup(texts, settings, at), at, revision, isEmpty: total === 0 };
}
