import { encodeJpegUri } from '../api/jpegUri';
import type { EnrolmentCapture } from '../face/enrolmentSession';
import { encodeFaceVector } from '../face/faceVector';

export interface FaceCapture {
  template: string;
  /** Shown in the editor only. The photo is never stored or sent. */
  photoUri: string;
}

export function encodeCapture({ vector, jpeg }: EnrolmentCapture): FaceCapture {
  return { template: encodeFaceVector(vector), photoUri: encodeJpegUri(jpeg) };
}
