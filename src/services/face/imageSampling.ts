import type { PixelImage, Point, Rectangle } from '../../device/camera';

/** Output pixel (column, row) is read at `origin + column * columnStep + row * rowStep`. */
export interface SamplingGrid {
  size: number;
  origin: Point;
  columnStep: Point;
  rowStep: Point;
}

export function createBoxGrid(box: Rectangle, size: number): SamplingGrid {
  const stepX = box.width / size;
  const stepY = box.height / size;
  return {
    size,
    origin: { x: box.x + (stepX - 1) / 2, y: box.y + (stepY - 1) / 2 },
    columnStep: { x: stepX, y: 0 },
    rowStep: { x: 0, y: stepY },
  };
}

/** Bilinear sampling to interleaved RGB values of 0-255. Points outside the image are black. */
export function sampleImage(image: PixelImage, grid: SamplingGrid): Float32Array {
  const { width, height, pixels, pixelFormat } = image;
  const { size, origin, columnStep, rowStep } = grid;
  const pixelStride = pixelFormat.length;
  const rowStride = width * pixelStride;
  if (pixels.length !== rowStride * height) {
    throw new RangeError(
      `pixels.length must be ${rowStride * height} for ${width}x${height} ${pixelFormat}, got ${pixels.length}`,
    );
  }
  const redOffset = pixelFormat.indexOf('R');
  const channelStep = pixelFormat.indexOf('G') - redOffset;
  const output = new Float32Array(size * size * 3);

  for (let row = 0; row < size; row++) {
    const rowX = origin.x + row * rowStep.x;
    const rowY = origin.y + row * rowStep.y;
    for (let column = 0; column < size; column++) {
      const x = rowX + column * columnStep.x;
      const y = rowY + column * columnStep.y;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
        continue;
      }
      // Truncation by `| 0` avoids a call of Math.floor, which Hermes does not inline.
      const left = x | 0;
      const top = y | 0;
      const rightWeight = x - left;
      const leftWeight = 1 - rightWeight;
      const lowerWeight = y - top;
      const outputOffset = (row * size + column) * 3;
      let upperOffset = top * rowStride + left * pixelStride + redOffset;
      for (let channel = 0; channel < 3; channel++, upperOffset += channelStep) {
        const lowerOffset = upperOffset + rowStride;
        const upper =
          pixels[upperOffset] * leftWeight + pixels[upperOffset + pixelStride] * rightWeight;
        const lower =
          pixels[lowerOffset] * leftWeight + pixels[lowerOffset + pixelStride] * rightWeight;
        output[outputOffset + channel] = upper + (lower - upper) * lowerWeight;
      }
    }
  }
  return output;
}
