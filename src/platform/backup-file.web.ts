import type * as Native from './backup-file';
import { download } from './share.web';

export const canShare: typeof Native.canShare = false;
export const canKeepFolder: typeof Native.canKeepFolder = false;

function noFolders(): never {
  throw new Error('A browser keeps no folder');
}
export const pickFolder: typeof Native.pickFolder = noFolders;
export const writeInFolder: typeof Native.writeInFolder = noFolders;
export const deleteFile: typeof Native.deleteFile = noFolders;

/** A page can't read a download back; the browser reports one that fails. */
export const saveBackupFile: typeof Native.saveBackupFile = async (name, parts) => {
  download(name, new Blob(parts, { type: 'application/json' }));
  return true;
};
