import type * as Native from './share';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const shareFile: typeof Native.shareFile = ({ name, uri }) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
};

export const shareText: typeof Native.shareText = ({ name, text, mimeType }) => {
  const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_STARTS_WITHIN_MS);
  return shareFile({ name, uri, mimeType });
};
