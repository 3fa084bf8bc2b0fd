import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { pressButton } from '../../../../test/app/interactions';
import { renderPeople } from '../../../../test/app/peopleScreens';
import type { ImportRow } from '../../../redux/api/generatedApi';
import { MAX_FILE_BYTES } from '../../../services/employee/staffListImport';

const IMPORT_ROUTE = 'POST /employees/import';
const NEW_ROW: ImportRow = {
  rowNumber: 2,
  number: '0042',
  name: 'Ana Gil',
  department: null,
  email: null,
  action: 'create',
  error: null,
  previousName: null,
};
const ERROR_ROW: ImportRow = { ...NEW_ROW, rowNumber: 3, action: 'error', error: 'numberRepeated' };

async function openImport(rows: ImportRow[], byteCount = 100) {
  const { api, device } = await renderPeople();
  const formFile = { uri: 'file:///staff.csv', name: 'staff.csv', type: 'text/csv' };
  device.documents.pickSpreadsheet.mockResolvedValue({
    fileName: 'staff.csv',
    byteCount,
    formFile,
  });
  api.setRoute(IMPORT_ROUTE, () => ({ rows, ignoredColumns: ['Cost centre'] }));
  await pressButton('Import a list');
  return api;
}

async function chooseFile() {
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
}

test('choosing a file only previews it', async () => {
  const api = await openImport([NEW_ROW]);

  await chooseFile();

  await screen.findByText('Row 2 · 0042');
  expect(api.listRequests(IMPORT_ROUTE)).toMatchObject([{ query: { dryRun: true } }]);
});

test('the preview names a replaced name and the unread columns', async () => {
  await openImport([{ ...NEW_ROW, action: 'update', previousName: 'Ben Li' }]);

  await chooseFile();

  expect(await screen.findByText('Replaces the name Ben Li')).toBeOnTheScreen();
  expect(screen.getByText('Columns left out: Cost centre')).toBeOnTheScreen();
});

test('a row error blocks the import', async () => {
  await openImport([NEW_ROW, ERROR_ROW]);

  await chooseFile();

  await screen.findByText('An earlier row has the same number.');
  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeDisabled();
});

test('skipping the errors imports the other rows', async () => {
  const api = await openImport([NEW_ROW, ERROR_ROW]);
  await chooseFile();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Skip 1 row with an error' }));
  await pressButton('Import 1 person');

  await screen.findByText('Your list is imported');
  expect(api.listRequests(IMPORT_ROUTE)[1].query).toMatchObject({
    dryRun: false,
    skipErrors: true,
  });
});

test('a refused file shows the cause and the row', async () => {
  const api = await openImport([]);
  api.failRoute(IMPORT_ROUTE, new FakeApiError(422, 'malformedCsv', 'file.17'));

  await chooseFile();

  expect(await screen.findByText(/quotation mark is unclosed/)).toBeOnTheScreen();
  expect(screen.getByText('Row 17')).toBeOnTheScreen();
});

test('a file over the size limit is not uploaded', async () => {
  const api = await openImport([], MAX_FILE_BYTES + 1);

  await chooseFile();

  await screen.findByText(/larger than 10 MB/);
  expect(api.listRequests(IMPORT_ROUTE)).toEqual([]);
});
