import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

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

/** The text of a file that the user picks, or null if they cancel. */
export async function pickBackupFile(
  mostBytes: number,
): Promise<{ text: string } | 'tooLarge' | null> {
  // JSON often arrives as octet-stream, so no type is ruled out.
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return (asset.size ?? copy.size) > mostBytes ? 'tooLarge' : { text: await copy.text() };
  } finally {
    if (copy.exists) copy.delete();
  }
}
