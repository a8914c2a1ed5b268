import { checked } from '../../domain/entries';
import { settingsSchema, type Settings } from '../../domain/records';
import type { Command } from '../command';
import { readPreference, writePreference } from '../preferences';

type SettingsChange = Partial<Omit<Settings, 'reminders'>> & {
  reminders?: Partial<Settings['reminders']>;
};

export const changeSettings: Command<SettingsChange> = async (context, change) => {
  const before = await readPreference(context.db, 'settings');
  const after = { ...before, ...change, reminders: { ...before.reminders, ...change.reminders } };
  await writePreference(context, 'settings', checked(settingsSchema, after));
};
