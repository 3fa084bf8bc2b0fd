import { createScriptedVector } from '../../dev/standIns/camera/scriptedFaces';
import { measureAccuracy, splitPeople } from './accuracy';

function createPeople(photoCounts: number[]) {
  return photoCounts.map((length, personNumber) => ({
    name: `person-${personNumber}`,
    photos: Array.from({ length }, () => createScriptedVector(personNumber)),
  }));
}

test('enrols three photos of a person and tries the rest', () => {
  const [{ name, templates, probes }] = splitPeople(createPeople([1, 5]), 1000, '1').employees;

  expect([name, templates.length, probes.length]).toEqual(['person-1', 3, 2]);
});

test('keeps a fifth of the people as strangers', () => {
  expect(splitPeople(createPeople([4, 4, 4, 4, 4]), 1000, '1').strangerProbes).toHaveLength(4);
});

test('the seed determines who is enrolled', () => {
  const people = createPeople(Array(20).fill(4));
  const listNames = (seed: string) =>
    splitPeople(people, 5, seed).employees.map(({ name }) => name);

  expect(listNames('1')).toEqual(listNames('1'));
  expect(listNames('1')).not.toEqual(listNames('2'));
});

test('counts each outcome, and a photo without a face as a failed attempt', () => {
  const [first, second, stranger] = [1, 2, 3].map(createScriptedVector);
  const employees = [
    { name: 'first', templates: [first], probes: [first, first, null, second] },
    { name: 'second', templates: [second], probes: [] },
  ];

  expect(measureAccuracy({ employees, strangerProbes: [stranger, first] }, [0.8])[0]).toEqual({
    threshold: 0.8,
    firstAttemptAcceptRate: 0.5,
    wrongPersonRate: 0.25,
    strangerAcceptRate: 0.5,
  });
});
