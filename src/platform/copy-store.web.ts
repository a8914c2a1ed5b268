import type * as Native from './copy-store';

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('copies', { create: true });

const fileNamed = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();

export const listStored: typeof Native.listStored = async () => {
  const names = [];
  for await (const name of (await folder()).keys()) {
    // A file is empty until its writer closes, so an interrupted copy is never listed.
    const [file] = await Promise.allSettled([fileNamed(name)]);
    if (file.status === 'fulfilled' && file.value.size > 0) names.push(name);
  }
  return names;
};

export const readStored: typeof Native.readStored = async (name) => (await fileNamed(name)).text();

export const writeStored: typeof Native.writeStored = async (name, text) => {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  try {
    await new Blob([text]).stream().pipeTo(await handle.createWritable());
    if ((await readStored(name)) !== text)
      throw new Error('The file differs from what was written');
  } catch (error) {
    await Promise.allSettled([deleteStored(name)]);
    throw error;
  }
};

export const deleteStored: typeof Native.deleteStored = async (name) =>
  (await folder()).removeEntry(name);
