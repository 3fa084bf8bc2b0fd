import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsAdmin } from '../hooks/useSession';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { DeskScreen } from '../screens/desk/today/DeskScreen';
import { PeopleScreen } from '../screens/people/list/PeopleScreen';
import { RollCallAlertFrame } from '../screens/rollCall/RollCallAlertFrame';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SiteScope } from './SiteScope';
import { TabBar } from './TabBar';

export const StaffTabs = createBottomTabNavigator({
  layout: ({ children }) => <RollCallAlertFrame>{children}</RollCallAlertFrame>,
  tabBar: props => <TabBar {...props} />,
  screenLayout: ({ children }) => <SiteScope>{children}</SiteScope>,
  screenOptions: { headerShown: false },
  screens: {
    People: { screen: PeopleScreen, if: useIsAdmin },
    Attendance: { screen: AttendanceScreen, if: useIsAdmin },
    Visitors: DeskScreen,
    Settings: SettingsScreen,
  },
});
