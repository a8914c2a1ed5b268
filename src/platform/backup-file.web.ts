import type * as Native from './backup-file';
import { shareText } from './share';

export const saveBackupFile: typeof Native.saveBackupFile = async (name, text) => {
  await shareText({ name, text, mimeType: 'application/json' });
  return true;
};
