// Automatic copies are ordinary backup files, kept on the device.
import {
  copiesAmong,
  KEPT,
  nextCopyName,
  supersededBy,
  type CopyReason,
} from '../documents/backup/copy-names';
import { localDayOf } from '../domain/calendar';
import { deleteFile, writeInFolder } from '../platform/backup-file';
import { now } from '../platform/clock';
import { deleteStored, listStored, writeStored } from '../platform/copy-store';
import { noteDailyCopy, setCopyFolder } from './commands/backup-status';
import { exportBackup, readerOf, type OnProgress, type Read } from './export-backup';
import type { Ledger } from './ledger';
import { readPreference, type CopyFolder } from './preferences';
import { copyFolderQuery } from './queries/backup-status';

export const listCopies = async () => copiesAmong(await listStored());

type CopyOptions = {
  onProgress?: OnProgress;
  /** A copy that is about to be restored, and must still be there if that is stopped or fails. */
  sparing?: string;
};

/** Null for an empty ledger, which has nothing to lose and must not push out a useful copy. */
export async function makeCopy(
  read: Read,
  reason: CopyReason,
  { onProgress, sparing }: CopyOptions = {},
) {
  const exported = await exportBackup(read, now, (fraction) => onProgress?.(fraction / 2));
  if (exported.isEmpty) return null;
  const earlier = await listCopies();
  const name = nextCopyName(earlier, reason, exported.at);
  await writeStored(name, exported.parts, (fraction) => onProgress?.((1 + fraction) / 2));
  const needless = supersededBy(reason, earlier).filter((old) => old.name !== sparing);
  // An old copy that won't go is tried again next time, and the new one stands.
  await Promise.allSettled(needless.map((old) => deleteStored(old.name)));
  return { ...exported, name };
}

export const makeSafetyCopy = (ledger: Ledger, reason: CopyReason, options?: CopyOptions) =>
  makeCopy(readerOf(ledger), reason, options);

/** Only this install's files are pruned: the folder may hold all that is left of an earlier one. */
async function addToFolder(folder: CopyFolder, name: string, parts: string[]): Promise<CopyFolder> {
  const files = [await writeInFolder(folder.uri, name, parts), ...folder.files];
  files.splice(KEPT.daily).forEach(deleteFile);
  return { uri: folder.uri, name: folder.name, files };
}

/** Starts keeping copies in a folder, once the first has been written there. */
export async function keepCopiesIn(ledger: Ledger, picked: Pick<CopyFolder, 'uri' | 'name'>) {
  const before = await ledger.read(copyFolderQuery);
  const folder = { ...picked, files: before?.uri === picked.uri ? before.files : [] };
  const { parts, at, isEmpty } = await exportBackup(readerOf(ledger), now);
  const name = nextCopyName(await listCopies(), 'daily', at);
  await ledger.run(setCopyFolder, isEmpty ? folder : await addToFolder(folder, name, parts));
}

/** Makes today's copy, unless there is one already or nothing has changed since the last. */
export async function makeDailyCopy(ledger: Ledger) {
  const read = readerOf(ledger);
  if ((await read((db) => readPreference(db, 'uncopiedSince'))) === null) return;
  const latest = (await listCopies()).find(({ reason }) => reason === 'daily');
  if (latest?.day === localDayOf(now())) return;
  const copy = await makeCopy(read, 'daily');
  if (!copy) return;
  await ledger.run(noteDailyCopy, copy);

  const folder = await ledger.read(copyFolderQuery);
  if (!folder) return;
  const after = await addToFolder(folder, copy.name, copy.parts).catch((error: unknown) => ({
    ...folder,
    failure: error instanceof Error ? error.message : String(error),
  }));
  await ledger.run(setCopyFolder, after);
}
