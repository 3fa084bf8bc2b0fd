import path from 'node:path';
import { parseArgs } from 'node:util';

import { checkFrontalPose } from '../../src/services/face/captureQuality';
import { measureYaw } from '../../src/services/face/faceGeometry';
import { isSamePerson } from '../../src/services/face/faceMatcher';
import {
  combineFrames,
  PROBE_FRAME_COUNT,
  type FaceProbe,
} from '../../src/services/face/faceProbe';
import { measureTurn } from '../../src/services/face/headTurnChallenge';
import type { Probe, Split } from './accuracy';
import { getDirectoryArgument, printAccuracyTable, printRate, runCommand } from './commandLine';
import { analyzePeople, listPeople, type PhotoAnalysis } from './photoAnalysis';

const USAGE = 'npm run evaluate:nuaa -- DIRECTORY [--cache DIRECTORY]';

/** One recording. Its files are named PERSON_GLASSES_CONDITION_DATE_FRAME.jpg. */
interface Clip {
  personName: string;
  dateNumber: number;
  frames: (PhotoAnalysis | null)[];
}

async function readClips(directory: string, cacheDirectory?: string): Promise<Clip[]> {
  const clips: Record<string, Clip> = {};
  for (const { name, photos } of await analyzePeople(listPeople(directory), cacheDirectory)) {
    for (const { filePath, analysis } of photos) {
      const fields = path.basename(filePath).split('_').slice(0, 4);
      clips[fields.join()] ??= { personName: name, dateNumber: Number(fields[3]), frames: [] };
      clips[fields.join()].frames.push(analysis);
    }
  }
  return Object.values(clips).sort((first, second) => first.dateNumber - second.dateNumber);
}

/** Divides a clip into attempts of consecutive frames. An attempt without a probe is null. */
function listAttempts({ frames }: Clip, frameCount: number): (FaceProbe | null)[] {
  return Array.from({ length: Math.floor(frames.length / frameCount) }, (_, index) => {
    const attemptFrames = frames.slice(index * frameCount, (index + 1) * frameCount);
    return attemptFrames.every(frame => frame !== null) ? combineFrames(attemptFrames) : null;
  });
}

/** People recorded on several dates enrol on the first and try on the others. The rest are strangers. */
function splitByDate(clips: Clip[], frameCount: number): Split {
  function listProbes(clip: Clip): Probe[] {
    return listAttempts(clip, frameCount).map(probe => probe?.vector ?? null);
  }

  const split: Split = { employees: [], strangerProbes: [] };
  for (const name of new Set(clips.map(clip => clip.personName))) {
    const ownClips = clips.filter(clip => clip.personName === name);
    const laterClips = ownClips.filter(clip => clip.dateNumber > ownClips[0].dateNumber);
    if (laterClips.length === 0) {
      split.strangerProbes.push(...ownClips.flatMap(listProbes));
      continue;
    }
    const vectors = listProbes(ownClips[0]).filter(vector => vector !== null);
    const templates = [0, 0.5, 1].map(
      fraction => vectors[Math.floor(fraction * (vectors.length - 1))],
    );
    split.employees.push({ name, templates, probes: laterClips.flatMap(listProbes) });
  }
  return split;
}

function listPassiveOutcomes(clip: Clip): boolean[] {
  return listAttempts(clip, PROBE_FRAME_COUNT).flatMap(probe => (probe ? [probe.isLive] : []));
}

/** For each frontal frame: do two consecutive frames anywhere in the clip count as its head turn? */
function listChallengeOutcomes(clip: Clip): boolean[] {
  const frames = clip.frames.filter(frame => frame !== null);
  const startFrames = frames.filter(({ face }) => !checkFrontalPose(measureYaw(face.landmarks)));
  return startFrames.map(start =>
    frames
      .map(
        ({ face, vector }) =>
          measureTurn(start.face, face) === 1 && isSamePerson(start.vector, vector),
      )
      .some((isTurned, index, outcomes) => isTurned && outcomes[index + 1]),
  );
}

async function evaluateNuaa(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { cache: { type: 'string' } },
    allowPositionals: true,
  });
  const directory = getDirectoryArgument(positionals, USAGE);
  const liveClips = await readClips(path.join(directory, 'ClientRaw'), values.cache);
  const printClips = await readClips(path.join(directory, 'ImposterRaw'), values.cache);

  for (const frameCount of [1, PROBE_FRAME_COUNT]) {
    console.log(`Across recording dates, frameCount=${frameCount} per try`);
    printAccuracyTable(splitByDate(liveClips, frameCount));
  }
  printRate('Live tries that pass the passive check', liveClips.flatMap(listPassiveOutcomes));
  printRate('Prints that pass the passive check', printClips.flatMap(listPassiveOutcomes));
  printRate('Prints that pass the head turn', printClips.flatMap(listChallengeOutcomes));
}

runCommand(evaluateNuaa);
