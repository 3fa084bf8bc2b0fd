import { MATCH_MARGIN, type FaceMatch } from '../../src/services/face/faceMatcher';
import type { FaceVector } from '../../src/services/face/faceVector';
import type { TemplateIndex } from '../../src/services/face/templateIndex';

/** The match rule as a plain loop over every value: the reference for results and for speed. */
export function matchExhaustively(
  probe: FaceVector,
  { ids, vectors }: TemplateIndex,
  threshold: number,
): FaceMatch | null {
  const length = probe.length;
  let best = { id: '', score: -Infinity };
  let runnerUpScore = -Infinity;
  for (let row = 0; row < ids.length; row++) {
    const offset = row * length;
    let score = 0;
    for (let index = 0; index < length; index++) {
      score += probe[index] * vectors[offset + index];
    }
    if (ids[row] !== best.id) {
      runnerUpScore = Math.max(runnerUpScore, Math.min(score, best.score));
    }
    if (score > best.score) {
      best = { id: ids[row], score };
    }
  }
  const isAccepted = best.score >= threshold && best.score - runnerUpScore >= MATCH_MARGIN;
  return isAccepted ? { id: best.id, score: Math.min(best.score, 1) } : null;
}
