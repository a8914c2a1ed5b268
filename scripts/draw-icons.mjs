// Renders the checked-in PNGs from the two drawings in assets/. Run it after changing either.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOnPath } from './chromium.mjs';

const TEAL = '#0B6259';

// `share` is the drawing's part of the width. A launcher may crop an adaptive icon to a circle of
// 61% and a maskable one to 80%, and Android 12 crops the splash to a circle too.
const PICTURES = {
  'assets/icon.png': { size: 1024, share: 0.7, ground: TEAL },
  'assets/adaptive-icon.png': { size: 1024, share: 0.48 },
  'assets/monochrome-icon.png': { size: 1024, share: 0.48, drawing: 'silhouette' },
  'assets/notification-icon.png': { size: 96, share: 1, drawing: 'silhouette' },
  'assets/splash.png': { size: 640, share: 0.64, ground: TEAL, radius: '50%' },
  'assets/splash-dark.png': { size: 640, share: 0.64, ground: '#17433D', radius: '50%' },
  'assets/favicon.png': { size: 48, share: 0.84, ground: TEAL, radius: '22%' },
  'public/icons/icon-192.png': { size: 192, share: 0.72, ground: TEAL, radius: '22%' },
  'public/icons/icon-512.png': { size: 512, share: 0.72, ground: TEAL, radius: '22%' },
  'public/icons/maskable-512.png': { size: 512, share: 0.62, ground: TEAL },
};

const browser = await chromium.launch({ executablePath: chromiumOnPath() });
const page = await browser.newPage();
for (const [path, picture] of Object.entries(PICTURES)) {
  const { size, share, drawing = 'mark', ground = 'none', radius = 0 } = picture;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center }
      div { background: ${ground}; border-radius: ${radius} }
      svg { width: ${share * 100}% }
    </style>
    <div>${readFileSync(`assets/${drawing}.svg`, 'utf8')}</div>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
