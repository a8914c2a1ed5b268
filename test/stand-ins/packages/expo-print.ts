// Like the real module, it leaves a file with a random name in the cache. The file holds the HTML.
import { randomUUID } from 'node:crypto';
import { onWipe } from '../expo-sqlite-native';
import { File, Paths } from './expo-file-system';

export const printControl = {
  /** The options of each page printed, oldest first. */
  printed: [],
  /** An Error to fail with. */
  failure: null,
};
onWipe(() => Object.assign(printControl, { printed: [], failure: null }));

export async function printToFileAsync(options) {
  if (printControl.failure) throw printControl.failure;
  printControl.printed.push({ width: 612, height: 792, ...options });
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  await file.write(options.html ?? '');
  return { uri: file.uri, numberOfPages: 1 };
}
