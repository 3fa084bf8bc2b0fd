import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  type Persistor,
  persistReducer,
  persistStore,
  type Storage as PersistStorage,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type { Device } from '../device/Device';
import type { KeyValueStore } from '../device/storage';
import type { Transport } from '../services/api/transport';
import { createServices, type Services } from '../services/createServices';
import { baseApi } from './api/baseApi';
import { rootReducer, type RootState } from './rootReducer';
import { clearSession } from './sessionThunks';
import { kioskExited, tokensReceived } from './slices/sessionSlice';

const STATE_FORMAT_VERSION = 1;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface Runtime {
  services: Services;
  store: AppStore;
  persistor: Persistor;
}

function createPersistStorage(store: KeyValueStore): PersistStorage {
  return {
    getItem: async (key: string) => store.getString(key),
    setItem: async (key: string, value: string) => store.set(key, value),
    removeItem: async (key: string) => store.remove(key),
  };
}

/** Creates the services and the store, and connects each to the other. */
export function createRuntime(device: Device, transport: Transport): Runtime {
  const services = createServices(device, transport, {
    getServerUrl: () => store.getState().session.serverUrl,
    getTokens: () => store.getState().session.tokens,
    saveTokens: tokens => store.dispatch(tokensReceived(tokens)),
    expireSession: () => store.dispatch(clearSession('sessionExpired')),
  });

  const store: AppStore = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'root',
        version: STATE_FORMAT_VERSION,
        storage: createPersistStorage(device.storage.openStore('session')),
        whitelist: ['session', 'preferences'],
        stateReconciler: autoMergeLevel2,
        // The read is synchronous, and redux-persist never clears its timeout timer.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Uploads, downloads and redux-persist put files and functions in actions.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(baseApi.middleware),
  });

  services.terminal.subscribeToRevocation(() => store.dispatch(kioskExited('terminalRevoked')));

  return { services, store, persistor: persistStore(store) };
}
