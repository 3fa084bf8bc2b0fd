import { mkdir } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

const MARK_PATH = 'assets/brand/mark.svg';
const IOS_ICON_PATH = 'ios/Lintel/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ADAPTIVE_ICON_SIZE_DP = 108;
/** Keeps the mark's corners inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_MARK_SIZE_DP = 56;

function renderMark(iconSize: number, markSize: number, background: string): Sharp {
  const margin = (iconSize - markSize) / 2;
  return sharp(MARK_PATH)
    .resize(markSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background });
}

async function generateIcons(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await renderMark(1024, 700, 'black').flatten().toFile(IOS_ICON_PATH);

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
    await mkdir(outputDirectory, { recursive: true });
    await renderMark(
      ADAPTIVE_ICON_SIZE_DP * scale,
      ADAPTIVE_MARK_SIZE_DP * scale,
      'transparent',
    ).toFile(`${outputDirectory}/ic_launcher_foreground.png`);
  }
}

void generateIcons();
