import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { SCREEN_SIZES, type ScreenSize } from '../../dev/preview/screenSizes';

export const ALL_SIZES: ScreenSize[] = ['phone', 'tabletPortrait', 'tablet'];
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre';

const OUTPUT_DIRECTORY = 'build/screenshots';
const THEMES = ['light', 'dark'] as const;
const GAP = 16;
/** Longer than the entrance animations. */
const ANIMATION_DURATION_MS = 400;

async function waitForLayout(page: Page) {
  // A size change takes several frames: the measurement, the render, and nested measurements.
  for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/**
 * Saves the current state at each size in both themes, and all of them on one overview image,
 * `build/screenshots/<name>.png`.
 */
export async function captureState(
  page: Page,
  name: string,
  sizes: ScreenSize[] = ['phone', 'tablet'],
) {
  const initialViewport = page.viewportSize()!;
  const rowHeight = Math.max(...sizes.map(size => SCREEN_SIZES[size].height)) + GAP;
  const tiles = [];
  let left = GAP;
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  for (const size of sizes) {
    await page.setViewportSize(SCREEN_SIZES[size]);
    for (const [rowIndex, colorScheme] of THEMES.entries()) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      const path = `${OUTPUT_DIRECTORY}/${name}/${size}-${colorScheme}.png`;
      tiles.push({ input: await page.screenshot({ path }), left, top: GAP + rowIndex * rowHeight });
    }
    left += SCREEN_SIZES[size].width + GAP;
  }

  const height = GAP + THEMES.length * rowHeight;
  await sharp({ create: { width: left, height, channels: 3, background: '#6b6d72' } })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  await page.setViewportSize(initialViewport);
  await waitForLayout(page);
}

/** Returns a function that waits for `text`, and then captures `<area>/<name>`. */
export function createAreaCapture(area: string) {
  return async (page: Page, text: string | RegExp, name: string, sizes?: ScreenSize[]) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await captureState(page, `${area}/${name}`, sizes);
  };
}
