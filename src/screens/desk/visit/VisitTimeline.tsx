import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconSource } from '../../../components/display/Icon';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { listVisitEvents, type VisitEventType } from '../../../services/desk/visitTimeline';
import { getSiteDate } from '../../../services/time/formatTime';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { type Tone, TONES } from '../../../themes/theme';
import { useTheme } from '../../../themes/ThemeProvider';
import { RADII } from '../../../themes/tokens';

const EVENT_MARKERS: Record<VisitEventType, { icon: IconSource; tone: Tone }> = {
  invited: { icon: Mail, tone: 'neutral' },
  checkedIn: { icon: LogIn, tone: 'neutral' },
  verified: { icon: ShieldCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  checkedOut: { icon: LogOut, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'warning' },
  erased: { icon: Eraser, tone: 'neutral' },
};

export function VisitTimeline({ visit }: { visit: VisitResponse }): ReactElement {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { colors } = useTheme();
  const { timeZone } = useCurrentSite();
  const { formatTime, formatDateTime } = useTimeFormat(timeZone);
  const checkInDate = getSiteDate(visit.checkInAt, timeZone);
  const events = listVisitEvents(visit);

  function describeUser(user: string | null): string | null {
    return user && t('timeline.byUser', { user });
  }

  const idText =
    visit.idType &&
    t('timeline.idEnding', { idType: t(`idTypes.${visit.idType}`), idLast4: visit.idLast4 });
  const detailLines: Record<VisitEventType, (string | null)[]> = {
    invited: [describeUser(visit.invitedByName)],
    checkedIn: [t('timeline.atTerminal', { terminal: visit.terminalLabel })],
    verified: [describeUser(visit.verifiedByName), idText],
    rejected: [describeUser(visit.rejectedByName), visit.rejectReason],
    checkedOut: [describeUser(visit.checkedOutByName) ?? t('timeline.byVisitor')],
    expired: [t('timeline.noCheckout')],
    erased: [t('timeline.erasedDetail')],
  };

  return (
    <View style={styles.timeline}>
      <SectionHeader title={t('timeline.title')} />
      <View role="list">
        {events.map(({ type, at }, index) => {
          const { icon, tone } = EVENT_MARKERS[type];
          return (
            <View key={type} accessible role="listitem" style={styles.event}>
              <View style={styles.track}>
                <View style={[styles.marker, { backgroundColor: colors[TONES[tone].tint] }]}>
                  <Icon icon={icon} size={18} color={TONES[tone].text} />
                </View>
                {index < events.length - 1 && <View style={styles.connector} />}
              </View>
              <View style={styles.texts}>
                <View style={styles.titleRow}>
                  <Text variant="bodyStrong">{t(`timeline.${type}`)}</Text>
                  <Text color="textMuted">
                    {getSiteDate(at, timeZone) === checkInDate
                      ? formatTime(at)
                      : formatDateTime(at, 'dayMonthYear')}
                  </Text>
                </View>
                <Text variant="caption" color="textMuted">
                  {detailLines[type].filter(Boolean).join(' · ')}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { gap: 12 },
  event: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  marker: { padding: 9, borderRadius: RADII.full },
  connector: { flex: 1, width: 2, marginVertical: 4, backgroundColor: colors.border },
  texts: { flex: 1, paddingBottom: 16 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
