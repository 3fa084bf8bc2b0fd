import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/display/Icon';
import { RingedCircle } from '../components/display/RingedCircle';
import { Text } from '../components/text/Text';
import { useIsAdmin } from '../hooks/useSession';
import { TabBarBackground } from './TabBarBackground';

const BAR_HEIGHT = 68;
const CIRCLE_SIZE = 62;
const CIRCLE_RISE = 30;

const TABS = [
  { name: 'People', icon: Users },
  { name: 'Attendance', icon: CalendarDays },
  { name: 'Visitors', icon: IdCard },
  { name: 'Settings', icon: Settings },
] as const;

function TabLabel({ text, isSelected }: { text: string; isSelected?: boolean }): ReactElement {
  return (
    <Text
      variant="badge"
      weight={isSelected ? 'bold' : 'medium'}
      color={isSelected ? 'primaryText' : 'textMuted'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Text>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();

  const tabs = TABS.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon }) => {
    const isSelected = state.routes[state.index].name === name;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon icon={icon} size={24} color={isSelected ? 'primaryText' : 'textMuted'} />
        <TabLabel text={t(`tabs.${name}`)} isSelected={isSelected} />
      </Touchable>
    );
  });
  const middleIndex = tabs.length / 2;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.background}>
        <TabBarBackground height={BAR_HEIGHT + insets.bottom} hasNotch={isAdmin} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
        {isAdmin && (
          <Touchable
            onPress={() => navigation.navigate('PairTerminal')}
            style={[styles.tab, styles.kioskButton]}
          >
            <RingedCircle icon={ScanFace} size={CIRCLE_SIZE} />
            <TabLabel text={t('tabs.Kiosk')} />
          </Touchable>
        )}
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar's bounds include the raised circle, so all of the circle receives touches.
  bar: { alignItems: 'center', marginTop: -CIRCLE_RISE, pointerEvents: 'box-none' },
  background: { position: 'absolute', left: 0, bottom: 0 },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    width: '100%',
    maxWidth: 650,
    pointerEvents: 'box-none',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    height: BAR_HEIGHT,
    paddingBottom: 8,
  },
  kioskButton: { justifyContent: 'space-between', height: BAR_HEIGHT + CIRCLE_RISE },
});
