import { Directory, File, Paths } from 'expo-file-system';
import { deleteFile, writeVerified } from './backup-file';

// Inside the database's folder, which is kept out of the phone's cloud backup.
const folder = () => new Directory(Paths.document, 'SQLite', 'copies');

export const listStored = async () =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];

export const readStored = (name: string) => new File(folder(), name).text();

/** The file gets into the folder only once it has been read back whole. */
export async function writeStored(
  name: string,
  parts: string[],
  onProgress?: (fraction: number) => void,
) {
  const draft = new File(Paths.cache, name);
  await writeVerified(draft, parts);
  folder().create({ intermediates: true, idempotent: true });
  await draft.move(new File(folder(), name));
  onProgress?.(1);
}

export const deleteStored = async (name: string) => deleteFile(new File(folder(), name).uri);
