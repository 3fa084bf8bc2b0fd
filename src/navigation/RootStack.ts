import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { attendanceRoutes } from './routes/attendanceRoutes';
import { authRoutes } from './routes/authRoutes';
import { deskRoutes } from './routes/deskRoutes';
import { kioskRoutes } from './routes/kioskRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { rollCallKioskRoutes, rollCallStaffRoutes } from './routes/rollCallRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { setupRoutes, setupStaffRoutes } from './routes/setupRoutes';
import { terminalKioskRoutes, terminalStaffRoutes } from './routes/terminalRoutes';
import { visitorRoutes } from './routes/visitorRoutes';
import { StaffTabs } from './StaffTabs';
import { useIsKiosk, useIsSignedOut, useIsSiteSetup, useIsStaff } from './useRouteConditions';

/** Exactly one group exists at a time, and its first screen is the initial route. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authRoutes },
    SiteSetup: { if: useIsSiteSetup, screens: setupRoutes },
    Staff: {
      if: useIsStaff,
      screens: {
        ...setupStaffRoutes,
        StaffTabs,
        ...peopleRoutes,
        ...attendanceRoutes,
        ...deskRoutes,
        ...settingsRoutes,
        ...terminalStaffRoutes,
        ...rollCallStaffRoutes,
      },
    },
    Kiosk: {
      if: useIsKiosk,
      screenOptions: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
      screens: { ...kioskRoutes, ...visitorRoutes, ...terminalKioskRoutes, ...rollCallKioskRoutes },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}
