import { createSearch } from './searchText';

const NAMES = ["Niamh D'Arcy", 'José Núñez', 'Søren Groß', 'Anne-Marie Roy', 'किरण', 'करण'];
const searchNames = createSearch(NAMES, name => [name]);

test.each([
  ['d’ar', "Niamh D'Arcy"],
  ['d´ar', "Niamh D'Arcy"],
  ['darcy', "Niamh D'Arcy"],
  ['jose', 'José Núñez'],
  ['  NUNEZ   jos ', 'José Núñez'],
  ['soren gross', 'Søren Groß'],
  ['anne marie', 'Anne-Marie Roy'],
  ['किर', 'किरण'],
])('the query %p finds only %p', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('an empty query returns every item in order', () => {
  expect(searchNames(' ')).toEqual(NAMES);
});

test('pattern characters in a query are literal', () => {
  expect(searchNames('.*')).toEqual([]);
});

test('the words of a query may match different fields', () => {
  const employees = [
    { name: 'Ben Larsen', department: 'Design' },
    { name: 'Ben Okafor', department: null },
  ];
  const searchEmployees = createSearch(employees, ({ name, department }) => [name, department]);

  expect(searchEmployees('ben des')).toEqual([employees[0]]);
});
