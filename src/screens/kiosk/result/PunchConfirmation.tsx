import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RingedCircle } from '../../../components/display/RingedCircle';
import { SplitSummary } from '../../../components/display/SplitSummary';
import type { SummaryItem } from '../../../components/display/SplitSummary';
import { Entrance } from '../../../components/feedback/Entrance';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/layout/Card';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { Text } from '../../../components/text/Text';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { RecordedPunch } from '../../../services/punch/recordPunch';
import { DAY_MS } from '../../../services/time/durations';
import { getSiteDate } from '../../../services/time/formatTime';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { ReturnCountdown } from './ReturnCountdown';

const CONFIRMATION_MS = 3000;
/** Beyond this age, a weekday alone would be ambiguous. */
const MAX_WEEKDAY_AGE_MS = 6 * DAY_MS;
const SUMMARY_ITEM_WIDTH = 320;
const LONG_NAME_LENGTH = 24;

/** `time` is HH:mm. */
function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function PunchConfirmation({ punch }: { punch: RecordedPunch }): ReactElement {
  const { t } = useTranslation('kiosk');
  const styles = useStyles();
  const { timeZone } = useKioskSite();
  const { formatTime, formatDateTime, formatDuration } = useTimeFormat(timeZone);
  const { isTablet } = useLayoutSize();
  const { employeeName, at, lastClockOutAt, workedMinutes } = punch;
  const isClockIn = punch.kind === 'in';
  const color = isClockIn ? 'primary' : 'text';
  const kind = t(`result.${punch.kind}`);
  const time = formatTime(at);
  const nameFontSize = (isTablet ? 60 : 32) * (employeeName.length > LONG_NAME_LENGTH ? 0.7 : 1);
  useAnnouncement(t('result.announcement', { employeeName, kind, time }));

  function formatEarlierTime(instant: string): string {
    if (getSiteDate(instant, timeZone) === getSiteDate(at, timeZone)) {
      return formatTime(instant);
    }
    const isRecent = Date.parse(at) - Date.parse(instant) < MAX_WEEKDAY_AGE_MS;
    return formatDateTime(instant, isRecent ? 'weekday' : 'dayMonth');
  }

  const items: SummaryItem[] = [
    { label: kind, value: time, color: isClockIn ? 'primaryText' : 'text' },
  ];
  if (workedMinutes !== null) {
    items.push({ label: t('result.workedToday'), value: formatDuration(workedMinutes) });
  } else if (lastClockOutAt !== null) {
    items.push({ label: t('result.lastClockOut'), value: formatEarlierTime(lastClockOutAt) });
  }

  return (
    <KioskScreen glow={{ x: 0.5, y: 0.28, color: isClockIn ? 'glow' : 'neutralTint' }}>
      <ScrollColumn isCentered contentStyle={styles.content}>
        <Entrance initialScale={0.5}>
          <RingedCircle
            icon={isClockIn ? Check : LogOut}
            color={color}
            size={isTablet ? 212 : 160}
          />
        </Entrance>
        <View style={styles.greeting}>
          <Text
            variant={isTablet ? 'title' : 'lead'}
            weight="regular"
            color="textMuted"
            align="center"
          >
            {t(`result.${isClockIn ? getDayPeriod(time) : 'goodbye'}`)}
          </Text>
          <Text
            role="heading"
            variant="title"
            align="center"
            style={{ fontSize: nameFontSize, lineHeight: nameFontSize * 1.36 }}
          >
            {employeeName}
          </Text>
        </View>
        <Card style={[styles.summary, { width: items.length * SUMMARY_ITEM_WIDTH }]}>
          <SplitSummary items={items} isLarge={isTablet} />
        </Card>
        <ReturnCountdown durationMs={CONFIRMATION_MS} color={color} />
      </ScrollColumn>
    </KioskScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { alignItems: 'center', gap: 28 },
  greeting: { alignSelf: 'stretch' },
  summary: {
    maxWidth: '100%',
    paddingVertical: 20,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.border,
  },
}));
