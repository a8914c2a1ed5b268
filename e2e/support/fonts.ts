import { readFileSync } from 'node:fs';

// The extended Latin file holds ₹.
const FILES = [
  require.resolve('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2'),
  require.resolve('@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2'),
  require.resolve('@fontsource-variable/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-wght-normal.woff2'),
];

/** Draws all text in Android's fonts, so that what fits doesn't depend on the computer's own. */
export const drawInPhoneFonts = (page) =>
  page.addInitScript(
    (fonts) => {
      const faces = fonts.map(
        (font, index) =>
          new FontFace(`phone${index}`, `url(data:font/woff2;base64,${font})`, {
            weight: '100 900',
          }),
      );
      for (const face of faces) {
        document.fonts.add(face);
        face.load();
      }
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`* { font-family: ${faces.map(({ family }) => family)} !important }`);
      document.adoptedStyleSheets.push(sheet);
    },
    FILES.map((file) => readFileSync(file, 'base64')),
  );
