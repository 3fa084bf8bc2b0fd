import fc from 'fast-check';

import { matchExhaustively } from '../../../tools/faces/exhaustiveMatcher';
import { createVectorGenerator } from '../../../tools/faces/syntheticVectors';
import { matchFace } from './faceMatcher';
import { encodeFaceVector, VECTOR_LENGTH } from './faceVector';
import { buildTemplateIndex, packTemplates } from './templateIndex';

/** A unit vector whose similarity to `createVector(1)` is `score`. */
function createVector(score: number) {
  const vector = new Float32Array(VECTOR_LENGTH);
  vector.set([score, Math.sqrt(1 - score ** 2)]);
  return vector;
}

function createIndex(templatesByPerson: Float32Array[][]) {
  return buildTemplateIndex(
    templatesByPerson.map((vectors, personIndex) => ({
      id: `person-${personIndex}`,
      templates: packTemplates(vectors.map(encodeFaceVector)),
    })),
  );
}

function matchScores(scoresByPerson: number[][]) {
  return matchFace(
    createVector(1),
    createIndex(scoresByPerson.map(scores => scores.map(createVector))),
    0.8,
  );
}

test('scores a person by their best template, which their other templates do not rival', () => {
  expect(matchScores([[0.5], [0.88, 0.9, 0.6]])).toEqual({
    id: 'person-1',
    score: expect.closeTo(0.9),
  });
});

test('accepts a lead just above the margin', () => {
  expect(matchScores([[0.801], [0.75]])?.id).toBe('person-0');
});

test.each([
  ['nobody is enrolled', []],
  ['the only employee scores below the threshold', [[0.799, 0.7, 0.6]]],
  ['the runner-up is within the margin', [[0.9], [0.86]]],
  ['a runner-up below the threshold is within the margin', [[0.77], [0.81]]],
])('refuses when %s', (_title, scoresByPerson) => {
  expect(matchScores(scoresByPerson)).toBeNull();
});

test('the length of a stored vector does not affect its score', () => {
  const index = createIndex([[createVector(0.85).map(value => value * 7)]]);

  expect(matchFace(createVector(1), index, 0.8)?.score).toBeCloseTo(0.85);
});

test('a truncated template is refused when the index is built', () => {
  const entries = [{ id: 'a', templates: new ArrayBuffer(2044) }];

  expect(() => buildTemplateIndex(entries)).toThrow('multiple of 2048, got 2044');
});

test('gives the same decision and score as the exhaustive loop', () => {
  const variations = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 3 });
  const decisions = new Set<boolean>();

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.array(variations, { maxLength: 5 }),
      fc.integer({ min: 60, max: 95 }).map(percent => percent / 100),
      (seed, variationsByPerson, threshold) => {
        const { createPerson, createCapture } = createVectorGenerator(seed);
        const probe = createPerson();
        const index = createIndex(
          variationsByPerson.map(percents =>
            percents.map(percent => createCapture(probe, percent / 100)),
          ),
        );

        const actual = matchFace(probe, index, threshold);

        expect(actual).toEqual(matchExhaustively(probe, index, threshold));
        decisions.add(actual !== null);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
  expect(decisions).toEqual(new Set([true, false]));
});
