import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/text/Text';
import { useCorrectedTime } from '../../../hooks/terminal/useCorrectedTime';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { TextVariant } from '../../../themes/tokens';
import { useLayoutSize } from '../../../themes/useLayoutSize';

const MAX_CLOCK_FONT_SIZE = 184;

/** A component rather than an interpolated value, so that `Trans` never parses the name as markup. */
function SiteName({ name, variant }: { name: string; variant: TextVariant }): ReactElement {
  return (
    <Text variant={variant} weight="medium" color="primaryText">
      {name}
    </Text>
  );
}

export function HomeClock(): ReactElement {
  const { t } = useTranslation('kiosk');
  const site = useKioskSite();
  const nowMs = useCorrectedTime();
  const { formatTime, formatInstantDate } = useTimeFormat(site.timeZone);
  const { width, isTablet, isLandscape } = useLayoutSize();
  const fontSize = Math.min(width * (isLandscape ? 0.15 : 0.27), MAX_CLOCK_FONT_SIZE);
  const variant = isTablet ? 'title' : 'lead';

  return (
    <View>
      <Text variant={variant} weight="regular" color="textMuted">
        {formatInstantDate(nowMs, 'long')}
      </Text>
      <Text
        weight="medium"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.12, letterSpacing: fontSize * -0.03 }}
      >
        {formatTime(nowMs)}
      </Text>
      <Text role="heading" variant={variant} weight="regular" numberOfLines={3}>
        <Trans
          t={t}
          i18nKey="home.welcome"
          components={{ site: <SiteName name={site.name} variant={variant} /> }}
        />
      </Text>
    </View>
  );
}
