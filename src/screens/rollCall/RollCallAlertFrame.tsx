import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Text } from '../../components/text/Text';
import { useIsRollCallRunning } from '../../hooks/rollCall/useRollCall';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../themes/createThemedStyles';
import { useLayoutSize } from '../../themes/useLayoutSize';

/** Shows a bar above `children` while a roll call is running, whoever started it. */
export function RollCallAlertFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('rollCall');
  const styles = useStyles();
  const navigation = useNavigation();
  const { gutter } = useLayoutSize();
  const insets = useSafeAreaInsets();
  const isRunning = useIsRollCallRunning(useServices().staffRollCall);
  const contentInsets = useMemo(
    () => (isRunning ? { ...insets, top: 0 } : insets),
    [insets, isRunning],
  );
  const barInsets = {
    marginTop: insets.top,
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
  };
  useAnnouncement(isRunning ? t('alert.title') : undefined);

  return (
    <View style={styles.frame}>
      {isRunning && (
        <Touchable onPress={() => navigation.navigate('RollCall')} style={[styles.bar, barInsets]}>
          <Icon icon={Siren} color="background" />
          <Text weight="bold" color="background" style={styles.title}>
            {t('alert.title')}
          </Text>
          <Text variant="label" color="background">
            {t('alert.action')}
          </Text>
          <Icon icon={ChevronRight} color="background" />
        </Touchable>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    backgroundColor: colors.danger,
  },
  title: { flex: 1 },
}));
