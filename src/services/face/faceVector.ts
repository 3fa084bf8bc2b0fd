import { fromByteArray, toByteArray } from 'base64-js';

/** Identifies the bundled embedding model. Vectors of different models are never compared. */
export const MODEL_ID = 'lintel-face-1';
export const VECTOR_LENGTH = 512;
export const VECTOR_BYTE_COUNT = VECTOR_LENGTH * Float32Array.BYTES_PER_ELEMENT;

/** The model writes its calibration constant to the last component. */
const CALIBRATION_INDEX = VECTOR_LENGTH - 1;

/** `VECTOR_LENGTH` values with a Euclidean norm of 1. */
export type FaceVector = Float32Array;

/** The cosine similarity, which for unit vectors is the dot product. */
export function computeSimilarity(first: FaceVector, second: FaceVector): number {
  let sum = 0;
  for (let index = 0; index < VECTOR_LENGTH; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** Throws when `values` has the wrong length, is all zero, or contains NaN or infinity. */
export function normalizeVector(values: Float32Array): FaceVector {
  if (values.length !== VECTOR_LENGTH) {
    throw new RangeError(`values.length must be ${VECTOR_LENGTH}, got ${values.length}`);
  }
  const norm = Math.sqrt(computeSimilarity(values, values));
  if (!Number.isFinite(norm) || norm === 0) {
    throw new RangeError(`The norm of values must be finite and positive, got ${norm}`);
  }
  const vector = new Float32Array(VECTOR_LENGTH);
  for (let index = 0; index < VECTOR_LENGTH; index++) {
    vector[index] = values[index] / norm;
  }
  return vector;
}

/**
 * Averages vectors of one face. Normalising the whole mean would enlarge the calibration component
 * and raise the score of every stranger, so only the other components are rescaled.
 */
export function averageVectors(vectors: FaceVector[]): FaceVector {
  const sum = vectors.reduce(
    (total, vector) => total.map((value, index) => value + vector[index]),
    new Float32Array(VECTOR_LENGTH),
  );
  const calibration = sum[CALIBRATION_INDEX] / vectors.length;
  sum[CALIBRATION_INDEX] = 0;
  const scale = Math.sqrt(1 - calibration ** 2);
  const average = normalizeVector(sum).map(value => value * scale);
  average[CALIBRATION_INDEX] = calibration;
  return average;
}

/** The API's format: base64 of little-endian float32 values, the byte order of every phone. */
export function encodeFaceVector(vector: FaceVector): string {
  return fromByteArray(new Uint8Array(vector.buffer, vector.byteOffset, vector.byteLength));
}

export function decodeFaceVector(encodedVector: string): FaceVector {
  return normalizeVector(new Float32Array(toByteArray(encodedVector).buffer));
}
