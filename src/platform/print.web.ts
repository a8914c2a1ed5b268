import type * as Native from './print';

const FRAME_ID = 'print-frame';

/** Opens the print dialog, whose "Save as PDF" suggests the title as the file's name. */
export const sharePdf: typeof Native.sharePdf = async ({ name, html }) => {
  // Some browsers print after `print` has returned, so a frame stays until the next one is needed.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  const page = frame.contentWindow;
  if (!page) throw new Error('The page to print did not load');

  // Firefox names the file after the frame's title, and Chromium after the tab's.
  const tabTitle = document.title;
  document.title = page.document.title = name.replace(/\.pdf$/, '');
  try {
    page.print();
  } finally {
    document.title = tabTitle;
  }
};
