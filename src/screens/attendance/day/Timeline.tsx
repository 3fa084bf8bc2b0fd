import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '../../../components/text/Text';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import type { Shift } from '../../../redux/api/generatedApi';
import { listTimelineSegments, type TimeAxis } from '../../../services/attendance/timeline';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { useTheme } from '../../../themes/ThemeProvider';
import { RADII } from '../../../themes/tokens';

const TRACK_HEIGHT = 10;

interface TimelineProps {
  shifts: Shift[];
  axis: TimeAxis;
  nowMs: number;
}

/** Hidden from screen readers: the times and the badge beside it carry the same facts. */
export function Timeline({ shifts, axis, nowMs }: TimelineProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {listTimelineSegments(shifts, axis, nowMs).map(({ id, type, start, end }) => (
        <View
          key={id}
          style={[
            styles.segment,
            { left: `${start * 100}%`, width: `${(end - start) * 100}%` },
            (type === 'finished' || type === 'inProgress') && styles[type],
          ]}
        >
          {type === 'missingClockOut' && <WarningGradient startOpacity={1} endOpacity={0} />}
          {type === 'missingClockIn' && <WarningGradient startOpacity={0} endOpacity={1} />}
        </View>
      ))}
    </View>
  );
}

function WarningGradient(props: { startOpacity: number; endOpacity: number }): ReactElement {
  const { warningFill } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={warningFill} stopOpacity={props.startOpacity} />
          <Stop offset={1} stopColor={warningFill} stopOpacity={props.endOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface TimelineLabelsProps {
  axis: TimeAxis;
  /** Shows every second label. */
  isCompact?: boolean;
}

export function TimelineLabels({ axis, isCompact }: TimelineLabelsProps): ReactElement {
  const styles = useStyles();
  const { formatTime } = useAttendanceText();
  return (
    <View aria-hidden style={styles.labels}>
      {axis.ticksMs
        .filter((_tickMs, index) => !isCompact || index % 2 === 0)
        .map(tickMs => (
          <Text key={tickMs} variant="caption" color="textMuted">
            {formatTime(tickMs)}
          </Text>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  segment: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    minWidth: TRACK_HEIGHT,
    borderRadius: RADII.full,
    overflow: 'hidden',
  },
  finished: { backgroundColor: colors.primary },
  inProgress: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
