import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type Named = { name: string; mimeType: string };

/**
 * The receiving app may still be reading a file after the sheet has closed, so each one stays until
 * the next is shared.
 */
async function share({ name, mimeType }: Named, fill: (file: File) => Promise<void>) {
  const outbox = new Directory(Paths.cache, 'shared');
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, name);
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the share sheet. It resolves the same whether the user sends the file or cancels. */
export const shareText = ({ text, ...named }: Named & { text: string }) =>
  share(named, (file) => file.write(text));

/** Shares a base64 data URI, or a temporary file, which is moved away. */
export const shareFile = ({ uri, ...named }: Named & { uri: string }) =>
  share(named, (file) =>
    uri.startsWith('data:')
      ? file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' })
      : // A screen capture on iOS comes as a bare path.
        new File(uri.startsWith('/') ? `file://${uri}` : uri).move(file),
  );
