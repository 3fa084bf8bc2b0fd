import { createScriptedVector } from '../../../dev/standIns/camera/scriptedFaces';
import {
  averageVectors,
  computeSimilarity,
  decodeFaceVector,
  encodeFaceVector,
} from './faceVector';

test('encodes 512 little-endian float32 values as base64', () => {
  const bytes = Buffer.from(encodeFaceVector(createScriptedVector(3)), 'base64');

  expect(bytes).toHaveLength(2048);
  expect(bytes.readFloatLE(3 * 4)).toBeCloseTo(Math.SQRT1_2);
});

test.each([
  ['511 values', new Float32Array(511).fill(1), 'must be 512, got 511'],
  ['NaN', new Float32Array(512).fill(NaN), 'got NaN'],
  ['only zeros', new Float32Array(512), 'got 0'],
])('refuses to decode a vector with %s', (_title, values, expectedMessage) => {
  expect(() => decodeFaceVector(encodeFaceVector(values))).toThrow(expectedMessage);
});

test('an average has unit length', () => {
  const average = averageVectors([1, 2].map(createScriptedVector));

  expect(computeSimilarity(average, average)).toBeCloseTo(1, 5);
});

test("averaging does not raise a stranger's score", () => {
  const average = averageVectors([1, 2].map(createScriptedVector));

  expect(computeSimilarity(average, createScriptedVector(3))).toBeCloseTo(0.5, 5);
});
