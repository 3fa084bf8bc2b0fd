import { computeSimilarity, VECTOR_LENGTH, type FaceVector } from './faceVector';
import type { TemplateIndex } from './templateIndex';

/** The best person must lead the runner-up by this similarity. */
export const MATCH_MARGIN = 0.05;
const SAME_PERSON_SIMILARITY = 0.75;

/** Exceeds the float32 rounding error, so that pruning never changes a decision. */
const PRUNING_TOLERANCE = 1e-4;

export interface FaceMatch {
  id: string;
  score: number;
}

/** Stops at the first component that exceeds the limit. The model orders them by variance. */
function isWithinDistance(
  probe: FaceVector,
  vectors: Float32Array,
  offset: number,
  maxSquaredDistance: number,
): boolean {
  const length = probe.length;
  let squaredDistance = 0;
  for (let index = 0; index < length; index++) {
    const difference = probe[index] - vectors[offset + index];
    squaredDistance += difference * difference;
    if (squaredDistance > maxSquaredDistance) {
      return false;
    }
  }
  return true;
}

/** The best score of each person who reaches `minScore`, highest first. */
function findCandidates(probe: FaceVector, index: TemplateIndex, minScore: number): FaceMatch[] {
  // For unit vectors, squared distance = 2 - 2 * cosine.
  const maxSquaredDistance = 2 - 2 * minScore + PRUNING_TOLERANCE;
  const bestScores = new Map<string, number>();
  index.ids.forEach((id, row) => {
    const offset = row * VECTOR_LENGTH;
    if (isWithinDistance(probe, index.vectors, offset, maxSquaredDistance)) {
      const template = index.vectors.subarray(offset, offset + VECTOR_LENGTH);
      const score = computeSimilarity(probe, template);
      bestScores.set(id, Math.max(score, bestScores.get(id) ?? score));
    }
  });
  return Array.from(bestScores, ([id, score]) => ({ id, score })).sort(
    (first, second) => second.score - first.score,
  );
}

/** The person whose best template reaches `threshold` and leads by `MATCH_MARGIN`, or null. */
export function matchFace(
  probe: FaceVector,
  index: TemplateIndex,
  threshold: number,
): FaceMatch | null {
  // A lower score can neither win nor come within the margin of a winner.
  const [best, runnerUp] = findCandidates(probe, index, threshold - MATCH_MARGIN);
  const isAccepted =
    best && best.score >= threshold && (!runnerUp || best.score - runnerUp.score >= MATCH_MARGIN);
  // Rounding can put the similarity of identical vectors above 1, which the API refuses.
  return isAccepted ? { id: best.id, score: Math.min(best.score, 1) } : null;
}

/** Compares two captures of one sitting, which may differ in pose. */
export function isSamePerson(first: FaceVector, second: FaceVector): boolean {
  return computeSimilarity(first, second) >= SAME_PERSON_SIMILARITY;
}

export function isOnePerson(vectors: FaceVector[]): boolean {
  return vectors.every((vector, index) =>
    vectors.slice(0, index).every(earlierVector => isSamePerson(earlierVector, vector)),
  );
}
