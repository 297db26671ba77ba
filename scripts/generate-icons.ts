import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../test/browser/support/findChromium';
import { createForegroundDrawable, createIconSvg } from './iconArtwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/JobLedger/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const IMAGES = [
  // The App Store rejects an icon with an alpha channel; iOS rounds the corners itself.
  { path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, pixelSize: 1024, isRounded: false },
  ...[1, 2, 3].map((scale) => ({
    path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@${scale}x.png`,
    pixelSize: 120 * scale,
    isRounded: true,
  })),
  // For Android 7, which has no adaptive icons.
  ...Object.entries(ANDROID_DENSITY_SCALES).map(([density, scale]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    pixelSize: 48 * scale,
    isRounded: true,
  })),
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { path, pixelSize, isRounded } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
      await page.setContent(`<body style="margin: 0">${createIconSvg({ isRounded })}</body>`);
      await page.screenshot({ path, omitBackground: isRounded });
    }
  } finally {
    await browser.close();
  }
}

writeFileSync(
  `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
  createForegroundDrawable(),
);
void renderImages();
