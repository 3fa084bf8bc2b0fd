import { parseArgs } from 'node:util';

import { DEFAULT_THRESHOLD, splitPeople } from './accuracy';
import { getDirectoryArgument, printAccuracyTable, printRate, runCommand } from './commandLine';
import { analyzePeople, listPeople } from './photoAnalysis';

const USAGE =
  'npm run evaluate:faces -- DIRECTORY [--enrolled COUNT] [--seed TEXT] [--cache DIRECTORY] [--json]';

async function evaluateFaces(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      enrolled: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
      cache: { type: 'string' },
      json: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const directory = getDirectoryArgument(positionals, USAGE);
  if (!/^[1-9]\d*$/.test(values.enrolled)) {
    throw new Error(`--enrolled must be a positive integer, got "${values.enrolled}"`);
  }
  const people = listPeople(directory);
  if (people.length < 2 || people.every(person => person.photos.length < 2)) {
    throw new Error(
      `DIRECTORY=${directory} needs one subdirectory of JPEG or PNG photos per person: at least two people, one with two or more photos`,
    );
  }

  const peopleWithVectors = (await analyzePeople(people, values.cache)).map(({ name, photos }) => ({
    name,
    photos: photos.map(photo => photo.analysis?.vector ?? null),
  }));
  printRate(
    'Photos with no detected face',
    peopleWithVectors.flatMap(person => person.photos.map(vector => vector === null)),
  );
  const split = splitPeople(peopleWithVectors, Number(values.enrolled), values.seed);
  const accuracies = printAccuracyTable(split);
  if (values.json) {
    console.log(
      JSON.stringify(accuracies.find(({ threshold }) => threshold === DEFAULT_THRESHOLD)),
    );
  }
}

runCommand(evaluateFaces);
