import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { Language } from '../../src/i18n/languages';
import type { SessionState } from '../../src/redux/slices/sessionSlice';
import {
  openTerminalStores,
  type Pairing,
  type TerminalDevice,
} from '../../src/services/terminal/terminalStores';
import { storeAppState } from '../app/storedState';

export interface InitialState {
  session?: Partial<SessionState>;
  pairing?: Omit<Pairing, 'serverUrl'>;
  language?: Language;
}

/** Returns the browser storage of a device that was already signed in or paired. */
export function createStorageState({ session, pairing, language }: InitialState) {
  const origin = process.env.TEST_PREVIEW_URL!;
  const serverUrl = `${origin}/api`;
  const storeIds = new Set<string>();
  const memoryStorage = createMemoryStorage();
  const storage = {
    openStore(storeId: string) {
      storeIds.add(storeId);
      return memoryStorage.openStore(storeId);
    },
  };

  // The system theme lets a screenshot test switch themes without leaving the screen.
  storeAppState(storage, session ? { ...session, serverUrl } : {}, { theme: 'system', language });
  if (pairing) {
    const device = { storage, clock: { getEpochMs: Date.now, getMonotonicMs: Date.now } };
    openTerminalStores(device as TerminalDevice, () => {}).savePairing({ ...pairing, serverUrl });
  }

  const localStorage = [...storeIds].flatMap(storeId => {
    const store = memoryStorage.openStore(storeId);
    return store
      .getAllKeys()
      .map(key => ({ name: `lintel/${storeId}/${key}`, value: store.getString(key)! }));
  });
  return { cookies: [], origins: [{ origin, localStorage }] };
}
