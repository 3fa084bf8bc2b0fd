import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '../../src/i18n/createI18n';
import { DEFAULT_LANGUAGE } from '../../src/i18n/languages';
import { StartupFailureScreen } from '../../src/screens/startup/StartupFailureScreen';
import { ThemeProvider } from '../../src/themes/ThemeProvider';

/** `app.html?startupFailure=key` or `=storage`. The stand-in storage never fails to open. */
export const STARTUP_FAILURE = new URLSearchParams(location.search).get('startupFailure');

function startApp(): void {
  location.search = '';
}

export function StartupFailurePreview(): ReactElement {
  const [i18n] = useState(() => createI18n(DEFAULT_LANGUAGE));
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider themeName="dark">
          <StartupFailureScreen
            isKeyUnavailable={STARTUP_FAILURE === 'key'}
            isRetrying={false}
            onRetry={startApp}
            onErase={startApp}
          />
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
