import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';

import { ToastProvider } from '../components/feedback/ToastProvider';
import { useBackButtonBlock } from '../hooks/kiosk/useBackButtonBlock';
import { useKioskMode } from '../hooks/kiosk/useKioskMode';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useTheme } from '../themes/ThemeProvider';
import { RootStack } from './RootStack';
import { useIsKiosk } from './useRouteConditions';

const Navigation = createStaticNavigation(RootStack);

interface RootNavigatorProps {
  /** Called once there is something to show, which may be the recovery screen. */
  onReady: () => void;
}

function ThemedNavigation({ onReady }: RootNavigatorProps): ReactElement {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, name],
  );
  useBackButtonBlock(useIsKiosk());
  return <Navigation theme={navigationTheme} onReady={onReady} />;
}

export function RootNavigator({ onReady }: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const isKiosk = useIsKiosk();
  useKioskMode(isKiosk);
  return (
    <ToastProvider>
      <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary
        resetKeys={[isKiosk]}
        onError={() => onReady()}
        fallbackRender={({ resetErrorBoundary }) => (
          <RecoveryScreen isKiosk={isKiosk} onRestart={resetErrorBoundary} />
        )}
      >
        <ThemedNavigation onReady={onReady} />
      </ErrorBoundary>
    </ToastProvider>
  );
}
