import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onWipe } from '../expo-sqlite-native';
import { File, fileControl, Paths } from './expo-file-system';

export const pickerControl = {
  /**
   * What the user picks: `{ name, content }`, null to cancel, or an Error to fail with. A `size`
   * replaces the reported one, which a provider may leave undefined.
   */
  picked: null,
};
onWipe(() => void (pickerControl.picked = null));

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (pickerControl.picked === null) return { canceled: true, assets: null };
  if (pickerControl.picked instanceof Error) throw pickerControl.picked;
  const { name, content, ...reported } = pickerControl.picked;
  const path = join(fileControl.outside('Download'), name);
  writeFileSync(path, content);
  const original = new File(fileControl.pickedUri(path));
  const file = copyToCacheDirectory ? new File(Paths.cache, randomUUID()) : original;
  if (copyToCacheDirectory) await original.copy(file);
  const asset = { name, uri: file.uri, size: file.size, mimeType: 'application/octet-stream' };
  return { canceled: false, assets: [{ ...asset, ...reported }] };
}
