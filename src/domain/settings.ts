import type { Settings } from './records';

export const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  theme: 'device',
  reminders: {
    amEnabled: false,
    amTime: '11:00',
    pmEnabled: false,
    pmTime: '20:30',
    reviewEnabled: false,
    reviewDay: 1,
    reviewTime: '10:00',
    permissionGranted: false,
  },
};
