import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { type Tone, TONES } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { SectionHeader } from '../text/SectionHeader';
import { Text } from '../text/Text';
import { Icon, type IconSource } from './Icon';

export interface TimelineEvent {
  key: string;
  icon: IconSource;
  tone: Tone;
  title: string;
  time?: string;
  detail: string;
}

interface EventTimelineProps {
  title: string;
  events: TimelineEvent[];
}

export function EventTimeline({ title, events }: EventTimelineProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.timeline}>
      <SectionHeader title={title} />
      <View role="list">
        {events.map((event, index) => (
          <View key={event.key} accessible role="listitem" style={styles.event}>
            <View style={styles.track}>
              <View style={[styles.marker, { backgroundColor: colors[TONES[event.tone].tint] }]}>
                <Icon icon={event.icon} size={18} color={TONES[event.tone].text} />
              </View>
              {index < events.length - 1 && <View style={styles.connector} />}
            </View>
            <View style={styles.texts}>
              <View style={styles.titleRow}>
                <Text variant="bodyStrong">{event.title}</Text>
                {event.time !== undefined && (
                  <Text variant="caption" color="textMuted">
                    {event.time}
                  </Text>
                )}
              </View>
              <Text variant="caption" color="textMuted">
                {event.detail}
              </Text>
            </View>
          </View>
        ))}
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
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
