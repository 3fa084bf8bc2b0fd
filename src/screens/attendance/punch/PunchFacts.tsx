import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import { usePhotoUri } from '../../../hooks/usePhotoUri';
import type { PunchDetail } from '../../../redux/api/generatedApi';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';

export function PunchFacts({ punch }: { punch: PunchDetail }): ReactElement {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const facts = [
    { label: t('punch.method'), value: t(`methods.${punch.method}`) },
    {
      label: t('punch.score'),
      value: punch.method === 'face' ? punch.score?.toFixed(2) : undefined,
    },
    { label: t('punch.terminal'), value: punch.terminalLabel },
  ].filter(fact => fact.value);
  return (
    <Card style={styles.card}>
      {punch.photoKey !== null && <Snapshot photoKey={punch.photoKey} />}
      <View style={[styles.facts, punch.photoKey === null && styles.factRow]}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Snapshot({ photoKey }: { photoKey: string }): ReactElement {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const uri = usePhotoUri(photoKey);
  return (
    <View style={styles.snapshot}>
      {uri === undefined ? (
        <>
          <Icon icon={ImageIcon} size={28} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">
            {t('punch.snapshotLoading')}
          </Text>
        </>
      ) : (
        <Image
          accessible
          aria-label={t('punch.snapshot')}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  facts: { flex: 1, gap: 12 },
  factRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28 },
  fact: { maxWidth: '100%' },
  snapshot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    width: 152,
    height: 176,
    borderRadius: RADII.input,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
}));
