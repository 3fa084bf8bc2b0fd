import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Logo } from '../../../components/display/Logo';
import { LanguageSheet } from '../../../components/sheets/LanguageSheet';
import { Text } from '../../../components/text/Text';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useKioskLanguage } from '../../../hooks/kiosk/useKioskLanguage';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useLanguage } from '../../../i18n/useLanguage';
import { TOUCH_TARGET } from '../../../themes/tokens';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { SyncIndicator } from './SyncIndicator';

const ADMIN_PRESS_MS = 1500;
const LANGUAGE_TIMEOUT_MS = 30_000;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const site = useKioskSite();
  const language = useLanguage();
  const { isTablet } = useLayoutSize();
  const { selectLanguage, restoreLanguage } = useKioskLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { resetTimer } = useIdleTimeout(() => {
    setIsSheetOpen(false);
    restoreLanguage();
  }, LANGUAGE_TIMEOUT_MS);

  function toggleSheet(): void {
    resetTimer();
    setIsSheetOpen(!isSheetOpen);
  }

  return (
    <View style={styles.header}>
      {/* This control is meant to be hidden, so it gives no press feedback. */}
      <Pressable
        role="button"
        aria-label={t('home.adminAccess')}
        delayLongPress={ADMIN_PRESS_MS}
        hitSlop={20}
        onLongPress={() => navigation.navigate('AdminPin')}
        style={styles.corner}
      >
        <Logo size={44} />
      </Pressable>
      <View style={styles.names}>
        <Text variant={isTablet ? 'lead' : 'body'} weight="medium" numberOfLines={1}>
          {site.organisationName}
        </Text>
        <SyncIndicator />
      </View>
      <Button
        variant="secondary"
        size="kiosk"
        icon={Languages}
        label={isTablet ? LANGUAGE_NAMES[language] : language.toUpperCase()}
        aria-label={t('home.changeLanguage')}
        onPress={toggleSheet}
      />
      {isSheetOpen && (
        <LanguageSheet size="kiosk" onSelect={selectLanguage} onClose={toggleSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  corner: {
    width: TOUCH_TARGET.kiosk,
    height: TOUCH_TARGET.kiosk,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  names: { flex: 1, paddingRight: 8 },
});
