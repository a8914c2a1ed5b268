import { printToFileAsync } from 'expo-print';
import { shareFile } from './share';

/** In points. The default paper is US Letter. */
const A4 = { width: 595, height: 842 };
/** iOS takes its margins from here, and Android from the page's `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Prints a page from `a4Page` to a PDF called `name`, which ends in `.pdf`, and shares it. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  // Without a zoom, Android scales the page's text by the phone's font size.
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS, textZoom: 100 });
  await shareFile({ name, uri, mimeType: 'application/pdf' });
}
