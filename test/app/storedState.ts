import type { Storage } from '../../src/device/storage';
import type { PreferencesState } from '../../src/redux/slices/preferencesSlice';
import type { SessionState } from '../../src/redux/slices/sessionSlice';

/** Writes what redux-persist would have stored in an earlier run of the app. */
export function storeAppState(
  storage: Storage,
  session: Partial<SessionState>,
  preferences: Partial<PreferencesState> = {},
) {
  const state = {
    session: JSON.stringify(session),
    preferences: JSON.stringify(preferences),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  storage.openStore('session').set('persist:root', JSON.stringify(state));
}
