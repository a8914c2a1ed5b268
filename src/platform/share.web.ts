import type * as Native from './share';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

function follow(name: string, uri: string) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

export function download(name: string, content: Blob) {
  const uri = URL.createObjectURL(content);
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_STARTS_WITHIN_MS);
  follow(name, uri);
}

export const shareFile: typeof Native.shareFile = async ({ name, uri }) => follow(name, uri);

export const shareText: typeof Native.shareText = async ({ name, text, mimeType }) =>
  download(name, new Blob([text], { type: mimeType }));
