import '../../../../test/native/mockNativeLibraries';

import { disk, readUri, resetDisk } from '../../../../test/native/fileSystemMock';
import { keychain } from '../../../../test/native/keychainMock';
import NativeLintelSystem from '../specs/NativeLintelSystem';
import { eraseDeviceData, openDeviceData } from './deviceData';
import { EncryptionKeyError } from './encryptionKey';

async function openQueue() {
  return (await openDeviceData()).storage.openStore('queue');
}

function getKeychainEntry() {
  return [...keychain.entries.values()][0];
}

describe('encryption key', () => {
  test('decrypts the stores after a restart', async () => {
    (await openQueue()).set('punch', 'in');

    expect((await openQueue()).getString('punch')).toBe('in');
  });

  test('stays on this device and needs no biometric prompt', async () => {
    await openDeviceData();

    expect(getKeychainEntry().options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('is replaced by 32 new characters after a reinstallation', async () => {
    await openQueue();
    const previousKey = getKeychainEntry().password;
    resetDisk();

    await openQueue();

    expect(getKeychainEntry().password).toHaveLength(32);
    expect(getKeychainEntry().password).not.toBe(previousKey);
  });

  test('loses no data when the Keychain is temporarily unavailable', async () => {
    (await openQueue()).set('punch', 'in');
    keychain.isAvailable = false;
    await expect(openDeviceData()).rejects.toThrow(EncryptionKeyError);

    keychain.isAvailable = true;

    expect((await openQueue()).getString('punch')).toBe('in');
  });

  test('is not replaced when it is missing while stores exist', async () => {
    await openQueue();
    keychain.entries.clear();

    await expect(openDeviceData()).rejects.toThrow(EncryptionKeyError);

    expect(keychain.entries.size).toBe(0);
  });

  test('is created again after the data is erased', async () => {
    (await openQueue()).set('punch', 'in');
    keychain.entries.clear();

    await eraseDeviceData();

    expect((await openQueue()).getAllKeys()).toEqual([]);
  });
});

describe('stores', () => {
  test('returns the same store for the same id', async () => {
    const { storage } = await openDeviceData();

    expect(storage.openStore('queue')).toBe(storage.openStore('queue'));
  });

  test('keeps the queue when another store is cleared', async () => {
    const { storage } = await openDeviceData();
    storage.openStore('queue').set('punch', 'in');

    storage.openStore('session').clearAll();

    expect(storage.openStore('queue').getAllKeys()).toEqual(['punch']);
  });

  test('throws when a value cannot be stored', async () => {
    const queue = await openQueue();
    disk.isFull = true;

    expect(() => queue.set('punch', 'in')).toThrow('Failed to set');
  });

  test('throws when a removal cannot be stored', async () => {
    const queue = await openQueue();
    queue.set('punch', 'in');
    disk.isFull = true;

    expect(() => queue.remove('punch')).toThrow('key=punch from storeId=queue');
  });

  test('accepts the removal of an absent key', async () => {
    const queue = await openQueue();

    expect(() => queue.remove('punch')).not.toThrow();
  });

  test('syncs the store and its checksum once for the writes of one task', async () => {
    const queue = await openQueue();

    queue.set('first', 'in');
    queue.set('second', 'out');
    await new Promise(resolve => setTimeout(resolve));

    expect(jest.mocked(NativeLintelSystem.syncFile).mock.calls.flat()).toEqual([
      ...disk.files.keys(),
    ]);
  });
});

describe('files', () => {
  const JPEG = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);

  test('offers the written bytes as a multipart file', async () => {
    const { files } = await openDeviceData();
    await files.writeFile('photo.jpg', JPEG);

    const formFile = await files.getFormFile('photo.jpg', 'image/jpeg');

    const uri = 'file:///app/documents/data/files/photo.jpg';
    expect(formFile).toEqual({ uri, name: 'photo.jpg', type: 'image/jpeg' });
    expect(readUri(uri)).toEqual(Buffer.from(JPEG));
  });

  test('deletes a file, and accepts a second deletion', async () => {
    const { files } = await openDeviceData();
    await files.writeFile('photo.jpg', JPEG);

    await files.deleteFile('photo.jpg');
    await files.deleteFile('photo.jpg');

    expect(await files.getFormFile('photo.jpg', 'image/jpeg')).toBeNull();
  });

  test('leaves no truncated file when the storage is full', async () => {
    const { files } = await openDeviceData();
    disk.isFull = true;

    await expect(files.writeFile('photo.jpg', JPEG)).rejects.toThrow('ENOSPC');

    expect(await files.listFileNames()).toEqual([]);
  });

  test('keeps stores and files out of iCloud backups', async () => {
    const { storage, files } = await openDeviceData();
    storage.openStore('queue');
    await files.writeFile('photo.jpg', JPEG);

    const [excludedDirectory] = disk.backupExclusions;

    expect([...disk.files.keys()].filter(path => !path.startsWith(excludedDirectory))).toEqual([]);
  });
});
