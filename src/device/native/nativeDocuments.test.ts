import '../../../test/native/mockNativeLibraries';

import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { CachesDirectoryPath, disk, listPaths, readUri } from '../../../test/native/fileSystemMock';
import { createNativeDevice } from './createNativeDevice';
import { nativeDocuments } from './nativeDocuments';

function pickFile(content: string, type: string | null = 'text/csv') {
  const uri = 'content://drive/42';
  jest.mocked(pick).mockResolvedValue([{ uri, name: 'Staff.csv', size: content.length, type }]);
  jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ fileName }] }) => {
    if (content === '') {
      return [{ status: 'error', sourceUri: uri, copyError: 'No data was copied' }];
    }
    const directory = `${CachesDirectoryPath}/${crypto.randomUUID()}`;
    disk.directories.add(directory);
    disk.files.set(`${directory}/${fileName}`, Buffer.from(content));
    return [{ status: 'success', sourceUri: uri, localUri: `file://${directory}/${fileName}` }];
  });
  return nativeDocuments.pickSpreadsheet();
}

function shareCsv(fileName: string) {
  return nativeDocuments.shareFile({ fileName, mimeType: 'text/csv', content: Buffer.from('a,b') });
}

test('uploads a local copy of the picked file under its own name', async () => {
  const document = await pickFile('0042,Ana');

  expect(document).toMatchObject({ byteCount: 8, formFile: { name: 'Staff.csv' } });
  expect(readUri(document.formFile.uri)).toEqual(Buffer.from('0042,Ana'));
});

test('gives a file of unknown type the type that Android requires', async () => {
  const document = await pickFile('0042,Ana', null);

  expect(document.formFile.type).toBe('application/octet-stream');
});

test('accepts an empty file', async () => {
  expect(await pickFile('')).toMatchObject({ byteCount: 0 });
});

test('keeps only the last picked file', async () => {
  await pickFile('first');
  await pickFile('second');

  expect(listPaths(CachesDirectoryPath)).toHaveLength(1);
});

test('resolves with null when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocuments.pickSpreadsheet()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(nativeDocuments.pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test.each(['hours.csv', 'Floor #2 100%.csv', 'North/South.csv', 'কার্যালয়.csv'])(
  'shares %s through a URI that resolves to its content',
  async fileName => {
    await shareCsv(fileName);

    const [[{ url }]] = jest.mocked(Share.open).mock.calls;
    expect(readUri(url)).toEqual(Buffer.from('a,b'));
  },
);

test('does not treat a dismissed share sheet as a failure', async () => {
  await shareCsv('hours.csv');

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
});

test('keeps only the last exported file', async () => {
  await shareCsv('january.csv');
  await shareCsv('february.csv');

  expect([...disk.files.keys()]).toEqual([expect.stringContaining('february.csv')]);
});

test('deletes imported and exported files at the next start', async () => {
  await pickFile('0042,Ana');
  await shareCsv('hours.csv');

  await createNativeDevice();

  expect(listPaths(CachesDirectoryPath)).toEqual([]);
});
