import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The UTF-8 text of a file that the user picks, or null if they cancel. */
export async function pickTextFile(
  mostBytes: number,
): Promise<{ name: string; text: string } | 'tooLarge' | null> {
  // Android reads the original in place, so a video picked by mistake is not copied first.
  const copyToCacheDirectory = Platform.OS !== 'android';
  // JSON and CSV often arrive as octet-stream, so no type is ruled out.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    if ((asset.size ?? file.size) > mostBytes) return 'tooLarge';
    return { name: asset.name, text: await file.text() };
  } finally {
    if (copyToCacheDirectory && file.exists) file.delete();
  }
}
