import { fromByteArray } from 'base64-js';

export function encodeJpegUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}
