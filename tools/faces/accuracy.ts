import { createHash } from 'node:crypto';

import { ENROLMENT_POSES } from '../../src/services/face/enrolmentSession';
import { matchFace, type FaceMatch } from '../../src/services/face/faceMatcher';
import { encodeFaceVector, type FaceVector } from '../../src/services/face/faceVector';
import { buildTemplateIndex, packTemplates } from '../../src/services/face/templateIndex';
import type { Person } from './photoAnalysis';

export const DEFAULT_THRESHOLD = 0.8;
const MAX_ENROLLED_FRACTION = 0.8;

/** The vector of an attempt, or null when no face was detected. */
export type Probe = FaceVector | null;

export interface Split {
  employees: { name: string; templates: FaceVector[]; probes: Probe[] }[];
  strangerProbes: Probe[];
}

/** A rate is a fraction of the attempts, or null when there were none. */
export interface Accuracy {
  threshold: number;
  firstAttemptAcceptRate: number | null;
  wrongPersonRate: number | null;
  strangerAcceptRate: number | null;
}

export function computeRate(outcomes: boolean[]): number | null {
  return outcomes.length > 0 ? outcomes.filter(Boolean).length / outcomes.length : null;
}

export function shuffleItems<Item>(items: Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, key: createHash('sha256').update(`${seed}/${index}`).digest() }))
    .sort((first, second) => first.key.compare(second.key))
    .map(({ item }) => item);
}

/**
 * Enrols up to `maxEnrolledCount` people, preferring those with photos left over for attempts, and
 * keeps at least a fifth as strangers. Fewer than three templates are used only when nobody has
 * four photos.
 */
export function splitPeople(
  people: Person<Probe>[],
  maxEnrolledCount: number,
  seed: string,
): Split {
  const maxPhotoCount = people.reduce((count, { photos }) => Math.max(count, photos.length), 0);
  const templateCount = Math.min(ENROLMENT_POSES.length, maxPhotoCount - 1);

  function getPriority({ photos }: Person<Probe>): number {
    return Math.min(photos.length, templateCount + 1);
  }

  const orderedPeople = shuffleItems(people, seed).sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  const enrolledCount = Math.min(
    maxEnrolledCount,
    Math.floor(people.length * MAX_ENROLLED_FRACTION),
  );
  return {
    employees: orderedPeople.slice(0, enrolledCount).map(({ name, photos }) => {
      const templates = shuffleItems(photos, `${seed}/${name}`)
        .filter(vector => vector !== null)
        .slice(0, templateCount);
      const probes = photos.filter(vector => vector === null || !templates.includes(vector));
      return { name, templates, probes };
    }),
    strangerProbes: orderedPeople.slice(enrolledCount).flatMap(person => person.photos),
  };
}

/** Matches each probe once, at the lowest threshold, because the margin does not depend on it. */
export function measureAccuracy(
  { employees, strangerProbes }: Split,
  thresholds: number[],
): Accuracy[] {
  const index = buildTemplateIndex(
    employees.map(({ name, templates }) => ({
      id: name,
      templates: packTemplates(templates.map(encodeFaceVector)),
    })),
  );

  function matchProbe(probe: Probe): FaceMatch | null {
    return probe && matchFace(probe, index, Math.min(...thresholds));
  }

  const attempts = employees.flatMap(({ name, probes }) =>
    probes
      .map(matchProbe)
      .map(match => ({ score: match?.score ?? 0, isCorrect: match?.id === name })),
  );
  const strangerScores = strangerProbes.map(probe => matchProbe(probe)?.score ?? 0);
  return thresholds.map(threshold => ({
    threshold,
    firstAttemptAcceptRate: computeRate(
      attempts.map(({ score, isCorrect }) => score >= threshold && isCorrect),
    ),
    wrongPersonRate: computeRate(
      attempts.map(({ score, isCorrect }) => score >= threshold && !isCorrect),
    ),
    strangerAcceptRate: computeRate(strangerScores.map(score => score >= threshold)),
  }));
}
