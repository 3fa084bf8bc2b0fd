import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { nativeDisplay, nativeLocale } from './device/native/nativeSystem';
import { useNativeDevice } from './device/native/useNativeDevice';
import { createI18n } from './i18n/createI18n';
import { resolveLanguage } from './i18n/languages';
import { StartupFailureScreen } from './screens/startup/StartupFailureScreen';
import { ThemeProvider } from './themes/ThemeProvider';

/** Replaces App's providers while the stored theme and language cannot be read. */
function FallbackProviders({ children }: { children: ReactNode }): ReactElement {
  const [i18n] = useState(() => createI18n(resolveLanguage(nativeLocale.getLanguageCodes())));

  useEffect(() => {
    void nativeDisplay.hideSplash();
  }, []);

  return (
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <ThemeProvider themeName="dark">{children}</ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

/** Renders nothing while the boot splash covers the window. */
export function NativeRoot(): ReactElement | null {
  const { state, openDevice } = useNativeDevice();

  if (state.phase === 'loading') {
    return null;
  }
  if (state.phase === 'ready') {
    return <App device={state.device} />;
  }
  return (
    <FallbackProviders>
      <StartupFailureScreen
        isKeyUnavailable={state.isKeyUnavailable}
        isRetrying={state.phase === 'retrying'}
        onRetry={() => openDevice()}
        onErase={() => openDevice({ shouldEraseData: true })}
      />
    </FallbackProviders>
  );
}
