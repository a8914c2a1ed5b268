import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

/** In a browser, sharing a file is downloading it. */
export const canShare: boolean = true;
/** On iOS the right to a folder ends when the app closes. */
export const canKeepFolder = Platform.OS === 'android';

const isCancellation = (error: unknown) =>
  error instanceof Error &&
  /cancel/i.test(`${'code' in error ? String(error.code) : ''} ${error.message}`);

/** A folder that the user picks, or null if they cancel. */
export async function pickFolder(): Promise<{ uri: string; name: string } | null> {
  try {
    const { uri, name } = await Directory.pickDirectoryAsync();
    // Android puts the volume before the path, as in `primary:Backups`.
    return { uri, name: name.replace(/^.*:/, '') };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

/** Writes a file and reads it back. One that fails is removed, lest it be taken for a backup. */
export async function writeVerified(file: File, parts: string[]) {
  const text = parts.join('');
  try {
    await file.write(text);
    if ((await file.text()) !== text) throw new Error('The file differs from what was written');
  } catch (error) {
    deleteFile(file.uri);
    throw error;
  }
}

/** Always a new file, since overwriting one on Android can leave old bytes. Returns its address. */
export async function writeInFolder(folderUri: string, name: string, parts: string[]) {
  const file = new Directory(folderUri).createFile(name, 'application/json');
  await writeVerified(file, parts);
  return file.uri;
}

export function deleteFile(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Saves a new file in a folder that the user picks. False if they cancel. */
export async function saveBackupFile(name: string, parts: string[]): Promise<boolean> {
  const folder = await pickFolder();
  if (folder) await writeInFolder(folder.uri, name, parts);
  return folder !== null;
}
