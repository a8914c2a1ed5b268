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

/** Writes and reads back a part at a time, so that a large copy never holds the page's thread. */
async function writeVerified(handle: FileSystemFileHandle, parts: string[], onPart: () => void) {
  const writable = await handle.createWritable();
  const encoder = new TextEncoder();
  for (const part of parts) {
    await writable.write(encoder.encode(part));
    onPart();
  }
  await writable.close();

  const file = await handle.getFile();
  let start = 0;
  for (const part of parts) {
    const bytes = encoder.encode(part);
    const stored = await file.slice(start, (start += bytes.length)).arrayBuffer();
    // The browser's one built-in comparison of bytes.
    if (indexedDB.cmp(stored, bytes) !== 0)
      throw new Error('The file differs from what was written');
    onPart();
  }
}

export const writeStored: typeof Native.writeStored = async (name, parts, onProgress) => {
  let done = 0;
  const handle = await (await folder()).getFileHandle(name, { create: true });
  try {
    await writeVerified(handle, parts, () => onProgress?.(++done / parts.length / 2));
  } catch (error) {
    await Promise.allSettled([deleteStored(name)]);
    throw error;
  }
};

export const deleteStored: typeof Native.deleteStored = async (name) =>
  (await folder()).removeEntry(name);
