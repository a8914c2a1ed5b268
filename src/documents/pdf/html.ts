import type { Language } from '../../domain/vocabulary';

/** Markup that is safe to print. Only `html` and `a4Page` make it, so text can't pass for it. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;

type Part = Html | string | number | false | null | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (part === false || part === null || part === undefined) return '';
  if (typeof part === 'object') return part.map(sourceOf).join('');
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value but other `html`. Lists are joined; false, null and undefined are left out. */
export const html = (markup: TemplateStringsArray, ...parts: Part[]): Html =>
  new Markup(markup.map((piece, index) => piece + sourceOf(parts[index])).join(''));

/** A user's text with its line breaks kept. */
export const multiline = (text: string) =>
  text.split(/\r\n?|\n/).map((line, index) => html`${index > 0 && html`<br />`}${line}`);

// Black and greys only, since most home printers have no colour.
const PRINT_CSS = `
  @page { size: A4; margin: 40pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: 100%; }
  body {
    margin: 0 1pt; color: #000; background: #fff; overflow-wrap: break-word;
    font: 10pt/1.5 system-ui, -apple-system, 'Noto Sans', 'Noto Sans Devanagari', sans-serif;
  }
  h1, h2, p { margin: 0; }
  h1 { font-size: 20pt; line-height: 1.4; }
  h2 { font-size: 11pt; margin: 12pt 0 3pt; break-after: avoid; page-break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr, .keep { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 3pt 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #bbb; }
  thead th { font-size: 8.5pt; color: #444; border-bottom-color: #000; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .muted { font-size: 8.5pt; font-weight: normal; color: #444; }
  .strong { font-weight: bold; }
`;

type Page = { title: string; language: Language; body: Html; css?: string };

/** A whole document for `sharePdf`. `css` is added as it is, so it must hold no user's text. */
export function a4Page({ title, language, body, css = '' }: Page) {
  const style = new Markup(`<style>${PRINT_CSS}${css}</style>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
