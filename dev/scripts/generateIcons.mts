// Renders every launcher icon and launch image from assets/icon.svg.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

interface IconVariant {
  path: string;
  pixelSize: number;
  css: string;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Frontrack/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_SIZE = 96;

const ROUNDED_CSS = 'svg { border-radius: 25% }';
const CIRCLE_CSS = 'svg { border-radius: 50% }';
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layer.
const FOREGROUND_CSS =
  '#background { display: none } svg { scale: calc(72 / 108) }';
// Android draws a notification icon from its alpha channel alone.
const NOTIFICATION_CSS =
  '#background { display: none } #mark { fill: #FFF } svg { scale: 1.3 }';

function listAndroidVariants(density: string, scale: number): IconVariant[] {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  return [
    {
      path: `${mipmap}/ic_launcher.png`,
      pixelSize: 48 * scale,
      css: ROUNDED_CSS,
    },
    {
      path: `${mipmap}/ic_launcher_round.png`,
      pixelSize: 48 * scale,
      css: CIRCLE_CSS,
    },
    {
      path: `${mipmap}/ic_launcher_foreground.png`,
      pixelSize: 108 * scale,
      css: FOREGROUND_CSS,
    },
    {
      path: `${drawable}/ic_notification.png`,
      pixelSize: 24 * scale,
      css: NOTIFICATION_CSS,
    },
    {
      path: `${drawable}/launch_mark.png`,
      pixelSize: LAUNCH_MARK_SIZE * scale,
      css: ROUNDED_CSS,
    },
  ];
}

const variants: IconVariant[] = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    listAndroidVariants(density, scale),
  ),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    css: '',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    pixelSize: LAUNCH_MARK_SIZE * scale,
    css: ROUNDED_CSS,
  })),
];

const svg = await readFile('assets/icon.svg', 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage();
for (const { path, pixelSize, css } of variants) {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${svg}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path, omitBackground: css !== '' });
}
await browser.close();
