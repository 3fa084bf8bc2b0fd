import { parseArgs } from 'node:util';

import { nodeFaceEngine, readPhoto } from '../../dev/standIns/camera/photoFiles';
import { checkFrontalPose } from '../../src/services/face/captureQuality';
import { measureYaw } from '../../src/services/face/faceGeometry';
import { isSamePerson } from '../../src/services/face/faceMatcher';
import { measureTurn } from '../../src/services/face/headTurnChallenge';
import { shuffleItems } from './accuracy';
import { getDirectoryArgument, printRate, runCommand } from './commandLine';
import {
  analyzePeople,
  detectCentralFace,
  listPeople,
  reportProgress,
  type PhotoAnalysis,
} from './photoAnalysis';
import { renderTiltedPicture, type Tilt } from './tiltedPicture';

const USAGE = 'npm run evaluate:head-turn -- DIRECTORY [--names REGEX] [--cache DIRECTORY]';
const TILTED_PHOTO_COUNT = 100;
const TILTS: Tilt[] = [
  { yawDegrees: 20 },
  { yawDegrees: -35 },
  { yawDegrees: 50 },
  { yawDegrees: -60 },
  { pitchDegrees: 45 },
  { rollDegrees: 35 },
  { yawDegrees: 35, pitchDegrees: 30 },
  { yawDegrees: 30, pitchDegrees: -35 },
  { yawDegrees: -45, pitchDegrees: 40, rollDegrees: 20 },
  { yawDegrees: -45, pitchDegrees: -45, rollDegrees: -20 },
];
/** Each is reached from the opposite tilt, by way of the untilted picture. */
const SWING_DEGREES = [20, 35, 50];
const MOVEMENTS: { startTilt?: Tilt; tilt: Tilt }[] = [
  ...TILTS.map(tilt => ({ tilt })),
  ...SWING_DEGREES.map(yawDegrees => ({
    startTilt: { yawDegrees: -yawDegrees },
    tilt: { yawDegrees },
  })),
];
const TURN_RANGES_DEGREES = [
  [10, 15],
  [15, 20],
  [20, 25],
  [25, 30],
  [30, 90],
];

function isFrontal({ face }: PhotoAnalysis): boolean {
  return checkFrontalPose(measureYaw(face.landmarks)) === null;
}

/** Pairs each photo of a person with that person's first frontal photo. */
function printRealTurns(analysesByPerson: PhotoAnalysis[][]): void {
  const turns = analysesByPerson.flatMap(analyses => {
    const startFace = analyses.find(isFrontal)?.face;
    if (!startFace) {
      return [];
    }
    return analyses.map(({ face }) => ({
      degrees: Math.abs(face.yawDegrees - startFace.yawDegrees),
      isPassed: measureTurn(startFace, face) === 1,
    }));
  });
  for (const [minDegrees, maxDegrees] of TURN_RANGES_DEGREES) {
    const turnsInRange = turns.filter(
      ({ degrees }) => degrees >= minDegrees && degrees < maxDegrees,
    );
    printRate(
      `Real turns of ${minDegrees}-${maxDegrees} degrees that pass the geometry`,
      turnsInRange.map(turn => turn.isPassed),
    );
  }
}

/** For each of `MOVEMENTS`, whether the tilted photo passes as a head turn of the same person. */
async function listTiltOutcomes(filePath: string, analysis: PhotoAnalysis): Promise<boolean[]> {
  const picture = { image: await readPhoto(filePath), face: analysis.face };
  const outcomes: boolean[] = [];
  for (const { startTilt, tilt } of MOVEMENTS) {
    const startFace = startTilt
      ? await detectCentralFace(renderTiltedPicture(picture, startTilt))
      : analysis.face;
    const image = renderTiltedPicture(picture, tilt);
    const face = await detectCentralFace(image);
    outcomes.push(
      startFace !== undefined &&
        face !== undefined &&
        measureTurn(startFace, face, analysis.face) === 1 &&
        isSamePerson(analysis.vector, await nodeFaceEngine.embedFace({ image, face })),
    );
  }
  return outcomes;
}

async function evaluateHeadTurn(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { names: { type: 'string', default: '' }, cache: { type: 'string' } },
    allowPositionals: true,
  });
  const namePattern = new RegExp(values.names);
  const people = await analyzePeople(
    listPeople(getDirectoryArgument(positionals, USAGE)).filter(({ name }) =>
      namePattern.test(name),
    ),
    values.cache,
  );
  printRealTurns(people.map(({ photos }) => photos.flatMap(photo => photo.analysis ?? [])));

  const frontalPhotos = people.flatMap(({ photos: [{ filePath, analysis }] }) =>
    analysis && isFrontal(analysis) ? { filePath, analysis } : [],
  );
  const sample = shuffleItems(frontalPhotos, '1').slice(0, TILTED_PHOTO_COUNT);
  const outcomesByPhoto: boolean[][] = [];
  for (const { filePath, analysis } of sample) {
    outcomesByPhoto.push(await listTiltOutcomes(filePath, analysis));
    reportProgress(outcomesByPhoto.length, sample.length);
  }
  MOVEMENTS.forEach((movement, index) => {
    const outcomes = outcomesByPhoto.map(photoOutcomes => photoOutcomes[index]);
    printRate(`Flat pictures that pass at ${JSON.stringify(movement)}`, outcomes);
  });
}

runCommand(evaluateHeadTurn);
