import { toByteArray } from 'base64-js';
import { useEffect, useRef, type ReactElement } from 'react';

import type { PixelImage } from '../../../src/device/camera';

const MAX_IMAGE_SIZE = 1024;
const JPEG_QUALITY = 0.85;

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2d context is available for width=${width}, height=${height}`);
  }
  return context;
}

function toImageData({ width, height, pixels, pixelFormat }: PixelImage): ImageData {
  const imageData = new ImageData(width, height);
  const data = imageData.data.fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    for (let channel = 0; channel < 3; channel++) {
      data[pixel * 4 + channel] = pixels[pixel * pixelFormat.length + channel];
    }
  }
  return imageData;
}

export async function readPixels(source: ImageBitmapSource): Promise<PixelImage> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(MAX_IMAGE_SIZE / Math.max(bitmap.width, bitmap.height), 1);
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const context = createContext(width, height);
  // A transparent background would otherwise be black, which hides a QR code.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return { width, height, pixelFormat: 'RGBA', pixels };
}

/** `toBlob` waits for idle time, which can stall the frames for seconds on a busy machine. */
export function encodeJpeg(image: PixelImage): Uint8Array {
  const context = createContext(image.width, image.height);
  context.putImageData(toImageData(image), 0, 0);
  return toByteArray(context.canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]);
}

export function MirroredCanvas({ image }: { image: PixelImage }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    canvasRef.current?.getContext('2d')?.putImageData(toImageData(image), 0, 0);
  }, [image]);

  return (
    <canvas
      ref={canvasRef}
      width={image.width}
      height={image.height}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: '-1 1',
      }}
    />
  );
}
