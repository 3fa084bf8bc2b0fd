import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Device } from './device/Device';
import { useBackgroundSync } from './hooks/useBackgroundSync';
import { usePreferredLanguage } from './hooks/usePreferredLanguage';
import { ServicesContext, useDevice } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './redux/createRuntime';
import { exitUnpairedKiosk } from './redux/sessionThunks';
import { networkTransport, type Transport } from './services/api/transport';
import { ThemeProvider } from './themes/ThemeProvider';

interface AppProps {
  device: Device;
  transport?: Transport;
}

function RestoredApp(): ReactElement {
  const { display } = useDevice();
  const language = usePreferredLanguage();
  const theme = useAppSelector(state => state.preferences.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);
  useBackgroundSync();

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeName={theme === 'system' ? systemTheme : theme}>
        <RootNavigator onReady={display.hideSplash} />
      </ThemeProvider>
    </I18nextProvider>
  );
}

export function App({ device, transport = networkTransport }: AppProps): ReactElement {
  const [{ services, store, persistor }] = useState(() => createRuntime(device, transport));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={() => store.dispatch(exitUnpairedKiosk())}>
          <SafeAreaProvider>
            <RestoredApp />
          </SafeAreaProvider>
        </PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
}
