import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Tablet from 'lucide-react-native/icons/tablet';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/text/Text';
import { useAuditText } from '../../../hooks/settings/useAuditText';
import type { AuditEntryResponse } from '../../../redux/api/generatedApi';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';

const CATEGORY_ICONS = {
  punches: Clock,
  employees: Users,
  settings: Settings,
  users: UserCog,
  terminals: Tablet,
  exports: Share,
  visitors: IdCard,
};

export function AuditEntryRow({ entry }: { entry: AuditEntryResponse }): ReactElement {
  const styles = useStyles();
  const { title, detailLines, attribution } = useAuditText(entry);
  return (
    <View accessible style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon icon={CATEGORY_ICONS[entry.category]} color="textMuted" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {detailLines.map(line => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
        <Text variant="caption" color="textMuted">
          {attribution}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 16 },
  iconCircle: { padding: 12, borderRadius: RADII.full, backgroundColor: colors.neutralTint },
  texts: { flex: 1, gap: 4 },
}));
