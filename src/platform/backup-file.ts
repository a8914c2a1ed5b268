import { Directory } from 'expo-file-system';

const isCancellation = (error: unknown) =>
  error instanceof Error &&
  /cancel/i.test(`${'code' in error ? String(error.code) : ''} ${error.message}`);

/** Writes a new file in a folder that the user picks, and reads it back. False if they cancel. */
export async function saveBackupFile(name: string, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (isCancellation(error)) return null;
    throw error;
  });
  if (!folder) return false;
  const file = folder.createFile(name, 'application/json');
  await file.write(text);
  if ((await file.text()) !== text) throw new Error('The file differs from what was written');
  return true;
}
