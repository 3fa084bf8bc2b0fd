import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { ErrorText } from '../../../components/feedback/ErrorText';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import type { EnrolmentStatus } from '../../../services/employee/enrolmentStatus';
import type { FaceCapture } from '../../../services/employee/faceCapture';
import { PoseThumbnails } from '../enrolment/PoseThumbnails';

const STATES_BY_STATUS = {
  notEnrolled: 'missing',
  pinOnly: 'missing',
  outdated: 'outdated',
  face: 'enrolled',
} as const;

interface FaceCardProps {
  status: EnrolmentStatus;
  /** The captures that are not saved yet. */
  captures: FaceCapture[];
  error?: string;
  onCapture: () => void;
}

export function FaceCard({ status, captures, error, onCapture }: FaceCardProps): ReactElement {
  const { t } = useTranslation('people');
  const state = captures.length > 0 ? 'captured' : STATES_BY_STATUS[status];
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {t('face.title')}
        </Text>
        <PoseThumbnails captures={captures} isEnrolled={state === 'enrolled'} />
      </View>
      <Text variant="caption" color={state === 'outdated' ? 'warning' : 'textMuted'}>
        {t(`face.descriptions.${state}`)}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon={Camera}
        label={t(state === 'missing' ? 'face.capture' : 'face.recapture')}
        onPress={onCapture}
      />
      <ErrorText error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
