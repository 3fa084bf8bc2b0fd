import { FAKE_KIOSK_EMPLOYEE } from '../../../dev/fakeApi/kioskRoutes';
import { createHostDirectory } from './hostDirectory';

const directory = createHostDirectory(
  ['José Marín', "Ellen D'Arcy", 'Amara Okafor'].map(name => ({
    ...FAKE_KIOSK_EMPLOYEE,
    id: name,
    name,
  })),
);

test.each([
  ['jose', ['José Marín']],
  ['d’ar', ["Ellen D'Arcy"]],
  ['ma', ['José Marín', 'Amara Okafor']],
  ['design', ['Amara Okafor', "Ellen D'Arcy", 'José Marín']],
  [' ', []],
  [FAKE_KIOSK_EMPLOYEE.number, []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(directory.searchHosts(query).map(host => host.name)).toEqual(expectedNames);
});

test('a host has only a name and a department', () => {
  expect(directory.getHost('José Marín')).toEqual({
    id: 'José Marín',
    name: 'José Marín',
    department: 'Design',
  });
});
