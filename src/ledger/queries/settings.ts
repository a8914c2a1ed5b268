import type { Settings } from '../../domain/records';
import type { Query } from '../command';
import { readPreference } from '../preferences';

export const settingsQuery: Query<Settings> = {
  key: ['settings'],
  fetch: (db) => readPreference(db, 'settings'),
  isAffected: (commit) => commit.preferences,
};
