// Writes the app icons and launch logos of both platforms: node dev/icons/generateIcons.mjs
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../adapters/findChromium.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Storeyline/Images.xcassets';
const LEGACY_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_LOGO_POINTS = 192;

// Coordinates are on Android's 108-unit adaptive icon canvas, of which 18 to 90 is visible.
const GROUND_Y = 76;
const TOWER_WIDTH = 12;
const STOREY_HEIGHT = 5;
const TOWERS = [
  { x: 34, storeyCount: 3 },
  { x: 48, storeyCount: 4 },
  { x: 62, storeyCount: 5 },
];

const createTowerPath = ({ x, storeyCount }) => {
  const top = GROUND_Y - storeyCount * STOREY_HEIGHT - 4;
  const outline = `M${x},${GROUND_Y}V${top + 2}q0,-2 2,-2h${TOWER_WIDTH - 4}q2,0 2,2V${GROUND_Y}z`;
  const windows = Array.from(
    { length: storeyCount },
    (_, index) => top + 3 + index * STOREY_HEIGHT,
  ).flatMap(y => [x + 2.25, x + 6.75].map(left => `M${left},${y}h3v3h-3z`));
  return outline + windows.join('');
};

const TOWERS_PATH = TOWERS.map(createTowerPath).join('');
const TREND_COLOR = '#FBBF24';
const TREND_STROKES = [
  { path: 'M35.5,50L47,39.5L54.5,42L70,32.5', width: 3.2 },
  { path: 'M70,32.5h0.01', width: 6.5 },
];

const createBackground = cornerRadius => `
  <linearGradient id="blue" x2="1" y2="1">
    <stop stop-color="#1873CC"/><stop offset="1" stop-color="#1E40AF"/>
  </linearGradient>
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="url(#blue)"/>`;

const createSvg = (background = '') => `
  <svg viewBox="18 18 72 72" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${background}
    <path d="${TOWERS_PATH}" fill="#FFFFFF" fill-rule="evenodd"/>
    ${TREND_STROKES.map(({ path, width }) => `<path d="${path}" stroke="${TREND_COLOR}" stroke-width="${width}"/>`).join('')}
  </svg>`;

const createVectorStroke = ({ path, width }) => `    <path
        android:pathData="${path}"
        android:strokeColor="${TREND_COLOR}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="${width}" />`;

const VECTOR_DRAWABLE = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="${TOWERS_PATH}" />
${TREND_STROKES.map(createVectorStroke).join('\n')}
</vector>
`;

const IMAGES = [
  // The App Store rejects an icon with an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    svg: createSvg(createBackground(0)),
    isOpaque: true,
  },
  ...[1, 2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_POINTS * scale,
    svg: createSvg(),
  })),
  ...Object.entries(LEGACY_ICON_SIZES).map(([density, size]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    size,
    svg: createSvg(createBackground(14)),
  })),
];

const resolvePath = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

await writeFile(
  resolvePath(`${ANDROID_RESOURCES}/drawable/logo.xml`),
  VECTOR_DRAWABLE,
);

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { path, size, svg, isOpaque } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0">${svg}</body>`);
  await page.screenshot({ path: resolvePath(path), omitBackground: !isOpaque });
}
await browser.close();
