// view-shot's web code needs html2canvas, which lays text out by itself. Here the browser draws a
// copy of the view inside an SVG, so Devanagari is shaped as it is on screen.
import type * as Native from './view-image';

/** Sharp enough to zoom into on a phone. */
const SCALE = 3;

function svgOf(element: HTMLElement, width: number, height: number) {
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules].map((rule) => rule.cssText))
    .join('\n');
  const page = document.createElement('div');
  page.append(style, element.cloneNode(true));
  const markup = new XMLSerializer()
    .serializeToString(page)
    // A name may hold characters that XML forbids, and one of them would spoil the whole image.
    .replace(/[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
}

export const imageOf: typeof Native.imageOf = async (view) => {
  const element = view as unknown as HTMLElement;
  const { width, height } = element.getBoundingClientRect();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svgOf(element, width, height))}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * SCALE;
  canvas.height = height * SCALE;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
};
