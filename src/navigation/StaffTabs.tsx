import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsAdmin } from '../hooks/useSession';
import { RollCallAlertFrame } from '../screens/rollCall/RollCallAlertFrame';
import { attendanceTabScreen } from './routes/attendanceRoutes';
import { deskTabScreen } from './routes/deskRoutes';
import { peopleTabScreen } from './routes/peopleRoutes';
import { settingsTabScreen } from './routes/settingsRoutes';
import { SiteScope } from './SiteScope';
import { TabBar } from './TabBar';

export const StaffTabs = createBottomTabNavigator({
  layout: ({ children }) => <RollCallAlertFrame>{children}</RollCallAlertFrame>,
  tabBar: props => <TabBar {...props} />,
  screenLayout: ({ children }) => <SiteScope>{children}</SiteScope>,
  screenOptions: { headerShown: false },
  screens: {
    People: { screen: peopleTabScreen, if: useIsAdmin },
    Attendance: { screen: attendanceTabScreen, if: useIsAdmin },
    Visitors: deskTabScreen,
    Settings: settingsTabScreen,
  },
});
