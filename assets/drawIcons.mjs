// Draws the app icon, the Android adaptive icon and the splash image into assets/.
// Usage: node assets/drawIcons.mjs <path of the Chromium executable>
import { chromium } from '@playwright/test';

const SIZE = 1024;

const DEFINITIONS = `<defs>
  <linearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#FFB35C" stop-opacity=".85"/>
    <stop offset="1" stop-color="#FFB35C" stop-opacity="0"/>
  </linearGradient>
  <linearGradient id="shade" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#FFD49C"/><stop offset="1" stop-color="#F5A335"/>
  </linearGradient>
</defs>`;

/** A pendant lamp whose light falls as radio waves. */
function drawLamp(cordTopY) {
  return `<g fill="none" stroke-linecap="round">
    <path d="M512 ${cordTopY}V260" stroke="#F5A335" stroke-width="28"/>
    <circle cx="512" cy="480" r="78" fill="#FFF3E0"/>
    <path d="M286 486q-24 0-22-24a249 240 0 0 1 496 0q2 24-22 24Z" fill="url(#shade)"/>
    <path d="M392 626a190 190 0 0 0 240 0" stroke="#FFC266" stroke-width="42"/>
    <path d="M322 714a302 302 0 0 0 380 0" stroke="#FFC266" stroke-width="42" opacity=".6"/>
  </g>`;
}

function scaleFromCentre(content, scale) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -476)">${content}</g>`;
}

const IMAGES = {
  'icon.png': `<rect width="${SIZE}" height="${SIZE}" fill="#0E0F12"/>
    <path d="M276 486H748L1010 1024H14Z" fill="url(#beam)" opacity=".42"/>${drawLamp(0)}`,
  // Android masks an adaptive icon to the central 61% of its width.
  'adaptive-icon.png': scaleFromCentre(drawLamp(150), 0.72),
  'splash-icon.png': `<circle cx="512" cy="512" r="512" fill="#0E0F12"/>
    ${scaleFromCentre(drawLamp(150), 1)}`,
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [fileName, content] of Object.entries(IMAGES)) {
  await page.setContent(
    `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" style="display:block">${DEFINITIONS}${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await browser.close();
