import type { PixelFormat } from '../../device/camera';
import { createBoxGrid, sampleImage } from './imageSampling';

const COLORS: Record<string, number>[] = [0, 10, 20, 30].map(level => ({
  R: level,
  G: level + 100,
  B: level + 200,
  A: 255,
}));
const CENTER_GRID = createBoxGrid({ x: 0, y: 0, width: 2, height: 2 }, 1);

function createImage(pixelFormat: PixelFormat) {
  const levels = COLORS.flatMap(color => [...pixelFormat].map(channel => color[channel]));
  return { width: 2, height: 2, pixelFormat, pixels: Uint8Array.from(levels) };
}

test.each<PixelFormat>(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGB', 'BGR'])(
  'interpolates %s pixels to RGB',
  pixelFormat => {
    expect([...sampleImage(createImage(pixelFormat), CENTER_GRID)]).toEqual([15, 115, 215]);
  },
);

test('a point outside the image is black', () => {
  const grid = { ...CENTER_GRID, origin: { x: -3, y: 0.5 } };

  expect([...sampleImage(createImage('RGB'), grid)]).toEqual([0, 0, 0]);
});

test('refuses pixels whose length does not fit the dimensions', () => {
  const image = { ...createImage('RGB'), width: 3 };

  expect(() => sampleImage(image, CENTER_GRID)).toThrow('must be 18 for 3x2 RGB, got 12');
});
