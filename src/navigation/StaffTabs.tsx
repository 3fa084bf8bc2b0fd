import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { attendanceTabScreen } from './routes/attendanceRoutes';
import { deskTabScreen } from './routes/deskRoutes';
import { peopleTabScreen } from './routes/peopleRoutes';
import { settingsTabScreen } from './routes/settingsRoutes';
import { TabBar } from './TabBar';
import { useIsAdmin } from './useRouteConditions';

export const StaffTabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    People: { screen: peopleTabScreen, if: useIsAdmin },
    Attendance: { screen: attendanceTabScreen, if: useIsAdmin },
    Visitors: deskTabScreen,
    Settings: settingsTabScreen,
  },
});
