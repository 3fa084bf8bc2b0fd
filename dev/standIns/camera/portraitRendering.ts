import type { PixelImage } from '../../../src/device/camera';
import type { FaceImage } from '../../../src/services/face/faceEngine';
import { getBoxCenter } from '../../../src/services/face/faceGeometry';
import { sampleImage, type SamplingGrid } from '../../../src/services/face/imageSampling';
import { createSquareGrid } from '../models/faceDetector';

const FRAME_SIZE = 480;
const EMPTY_FRAME_LEVEL = 96;
const DARKNESS_GAIN = 0.12;
const PRINT = { borderWidth: 0.1, blackLevel: 70, gain: 0.6 };

/** The frame's side and the face's offset from its centre, in face widths. */
const FRAMINGS = {
  centered: { side: 2.1, offset: 0 },
  far: { side: 6.2, offset: 0 },
  offCenter: { side: 3.2, offset: 0.9 },
  twoFaces: { side: 3.2, offset: 0.8 },
};
export type Framing = keyof typeof FRAMINGS;

function createFrameImage(pixels: Uint8Array): PixelImage {
  return { width: FRAME_SIZE, height: FRAME_SIZE, pixelFormat: 'RGB', pixels };
}

function renderGrid(image: PixelImage, grid: SamplingGrid): PixelImage {
  return createFrameImage(new Uint8Array(sampleImage(image, grid)));
}

export function renderEmptyFrame(): PixelImage {
  return createFrameImage(new Uint8Array(FRAME_SIZE ** 2 * 3).fill(EMPTY_FRAME_LEVEL));
}

export function renderWholeImage(image: PixelImage): PixelImage {
  const center = { x: image.width / 2, y: image.height / 2 };
  const side = Math.max(image.width, image.height);
  return renderGrid(image, createSquareGrid(center, side, FRAME_SIZE));
}

function duplicateLeftHalf(frame: PixelImage): PixelImage {
  const pixels = frame.pixels.slice();
  const rowLength = FRAME_SIZE * 3;
  for (let rowStart = 0; rowStart < pixels.length; rowStart += rowLength) {
    pixels.copyWithin(rowStart + rowLength / 2, rowStart, rowStart + rowLength / 2);
  }
  return createFrameImage(pixels);
}

/** Crops a photo as the camera would frame the person. */
export function renderPortrait({ image, face }: FaceImage, framing: Framing): PixelImage {
  const { side, offset } = FRAMINGS[framing];
  const faceCenter = getBoxCenter(face.box);
  const center = { x: faceCenter.x + offset * face.box.width, y: faceCenter.y };
  const frame = renderGrid(image, createSquareGrid(center, side * face.box.width, FRAME_SIZE));
  return framing === 'twoFaces' ? duplicateLeftHalf(frame) : frame;
}

export function darkenImage(image: PixelImage): PixelImage {
  return { ...image, pixels: image.pixels.map(level => level * DARKNESS_GAIN) };
}

/** Imitates a paper print: faded colours inside a white border. */
export function imitatePrint(image: PixelImage): PixelImage {
  const { width, height, pixelFormat } = image;
  const pixels = image.pixels.map((level, offset) => {
    const pixel = Math.floor(offset / pixelFormat.length);
    const x = (pixel % width) / width;
    const y = pixel / width / height;
    const isBorder = Math.min(x, y, 1 - x, 1 - y) < PRINT.borderWidth;
    return isBorder ? 255 : PRINT.blackLevel + level * PRINT.gain;
  });
  return { ...image, pixels };
}
