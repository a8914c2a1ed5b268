import { revisionOf } from '../../storage/dump';
import type { Command } from '../command';
import { writePreference, type CopyFolder } from '../preferences';
import { milestonesOf } from '../queries/backup-status';

/** A file counts for the changes so far only if nothing was written after it was exported. */
type Made = { at: Date; revision?: number };

export const answerOffer: Command<void> = async (context) => {
  const milestones = await milestonesOf(context.db);
  await writePreference(context, 'offerAnswered', { ...milestones, on: context.today });
};

export const noteBackup: Command<Made> = async (context, { at, revision }) => {
  if (revision === undefined || revision === (await revisionOf(context.db))) {
    await writePreference(context, 'unsavedSince', null);
  }
  await writePreference(context, 'lastBackupAt', at.toISOString());
  await answerOffer(context);
};

export const noteDailyCopy: Command<Made> = async (context, { revision }) => {
  if (revision === (await revisionOf(context.db))) {
    await writePreference(context, 'uncopiedSince', null);
  }
};

export const setCopyFolder: Command<CopyFolder | null> = (context, folder) =>
  writePreference(context, 'copyFolder', folder);
