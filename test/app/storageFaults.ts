import { STORE_IDS } from '../../src/services/terminal/terminalStores';
import type { TestDevice } from './testDevice';

export function failQueueWrites(device: TestDevice) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(device.storage.openStore(STORE_IDS.queue), 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
}
