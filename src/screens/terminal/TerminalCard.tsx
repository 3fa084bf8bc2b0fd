import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/display/Badge';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Text } from '../../components/text/Text';
import { useTerminalValue } from '../../hooks/terminal/useTerminalState';
import { useCurrentSite } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { TerminalResponse } from '../../redux/api/generatedApi';
import { QueueSummary } from './QueueSummary';

const ACTIONS = ['rename', 'changePin', 'revoke'] as const;
const STATUS_BADGES = {
  online: { tone: 'success', icon: CloudCheck },
  behind: { tone: 'warning', icon: CloudAlert },
  offline: { tone: 'warning', icon: CloudOff },
} as const;

export type TerminalAction = (typeof ACTIONS)[number];

interface TerminalCardProps {
  terminal: TerminalResponse;
  onAction: (action: TerminalAction) => void;
}

export function TerminalCard({ terminal, onAction }: TerminalCardProps): ReactElement {
  const { t } = useTranslation('terminal');
  const { formatDateTime } = useTimeFormat(useCurrentSite().timeZone);
  const isThisTablet = useTerminalValue('terminalId') === terminal.id;
  const onlineStatus = terminal.isBehind ? 'behind' : 'online';
  const status = terminal.isOnline ? onlineStatus : 'offline';

  return (
    <Card aria-label={terminal.label}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="lead" weight="medium">
            {terminal.label}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('list.lastSeen', { time: formatDateTime(terminal.lastSeenAt) })}
          </Text>
        </View>
        <View style={styles.badges}>
          <Badge label={t(`list.${status}`)} {...STATUS_BADGES[status]} />
          {isThisTablet && <Badge label={t('list.thisTablet')} />}
        </View>
      </View>
      <Divider />
      <QueueSummary {...terminal} />
      <View style={styles.actions}>
        {ACTIONS.map(action => (
          <Button
            key={action}
            size="small"
            variant={action === 'revoke' ? 'outline' : 'secondary'}
            isDestructive={action === 'revoke'}
            label={t(`${action}.open`)}
            onPress={() => onAction(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4 },
  action: { flexGrow: 1 },
});
