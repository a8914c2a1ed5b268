// Like the real sheet, it takes only file:// addresses and never says whether anything was sent.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onWipe } from '../expo-sqlite-native';

export const sharingControl = {
  /** What was offered, oldest first, as `{ name, mimeType, bytes, text }`. */
  shared: [],
};
onWipe(() => void sharingControl.shared.splice(0));

export const isAvailableAsync = async () => true;

export async function shareAsync(url, { mimeType } = {}) {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const path = fileURLToPath(url);
  const bytes = readFileSync(path);
  sharingControl.shared.push({ name: basename(path), mimeType, bytes, text: bytes.toString() });
}
