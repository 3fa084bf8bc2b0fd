import {
  normalizeVector,
  VECTOR_LENGTH,
  type FaceVector,
} from '../../src/services/face/faceVector';

/** The share of a real embedding's variance in each block of 16 components, measured on LFW. */
const BLOCK_VARIANCES = [0.15, 0.135, 0.12, 0.115, 0.105, 0.105, 0.095, 0.095, 0.07, 0.01];
const BLOCK_LENGTH = 16;

interface VectorGenerator {
  createPerson(): FaceVector;
  /** Another capture of `person`. A `variation` of 0 is identical, and 1 is a stranger. */
  createCapture(person: FaceVector, variation: number): FaceVector;
}

function calibrateValues(values: Float32Array): FaceVector {
  values[VECTOR_LENGTH - 1] = 0;
  const vector = normalizeVector(values);
  vector[VECTOR_LENGTH - 1] = 1;
  return normalizeVector(vector);
}

/** Generates vectors that are distributed like the model's output. `seed` is a positive integer. */
export function createVectorGenerator(seed: number): VectorGenerator {
  let state = seed;

  function createPerson(): FaceVector {
    const values = new Float32Array(VECTOR_LENGTH);
    for (let index = 0; index < BLOCK_VARIANCES.length * BLOCK_LENGTH; index++) {
      // The Park-Miller generator.
      state = (state * 48_271) % 2_147_483_647;
      const variance = BLOCK_VARIANCES[Math.floor(index / BLOCK_LENGTH)];
      values[index] = (state / 2_147_483_647 - 0.5) * Math.sqrt(variance);
    }
    return calibrateValues(values);
  }

  return {
    createPerson,
    createCapture: (person, variation) =>
      calibrateValues(
        createPerson().map((value, index) => value * variation + person[index] * (1 - variation)),
      ),
  };
}
