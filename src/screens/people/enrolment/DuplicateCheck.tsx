import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Text } from '../../../components/text/Text';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useMatchEmployeeFaceMutation } from '../../../redux/api/generatedApi';
import type { FaceCapture } from '../../../services/employee/faceCapture';
import { MODEL_ID } from '../../../services/face/faceVector';
import { useTheme } from '../../../themes/ThemeProvider';
import { PoseThumbnails } from './PoseThumbnails';

export interface DuplicateCheckProps {
  employeeId?: string;
  captures: FaceCapture[];
  /** A button that continues without a face. */
  alternative: ReactNode;
  onComplete: (captures: FaceCapture[]) => void;
  onRestart: () => void;
}

/** Passes `captures` on only after the server has found no other employee with this face. */
export function DuplicateCheck({
  employeeId,
  captures,
  alternative,
  onComplete,
  onRestart,
}: DuplicateCheckProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const getErrorText = useErrorText('people');
  const { colors } = useTheme();
  const siteId = useCurrentSite().id;
  const [matchFace, { data, error }] = useMatchEmployeeFaceMutation();
  const acceptCaptures = useEffectEvent(() => onComplete(captures));

  const checkCaptures = useCallback(() => {
    const templates = captures.map(capture => capture.template);
    void matchFace({
      faceMatchRequest: { siteId, templates, modelId: MODEL_ID, excludedEmployeeId: employeeId },
    });
  }, [captures, employeeId, matchFace, siteId]);

  useEffect(checkCaptures, [checkCaptures]);
  useEffect(() => {
    if (data?.employee === null) {
      acceptCaptures();
    }
  }, [data]);

  if (data?.employee) {
    const { name, number } = data.employee;
    return (
      <EmptyState
        icon={UserRoundX}
        tone="warning"
        title={t('enrolment.duplicateTitle', { name })}
        message={t('enrolment.duplicateMessage', { number })}
      >
        <Button label={t('enrolment.restart')} onPress={onRestart} />
        {alternative}
      </EmptyState>
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="danger"
        title={t('enrolment.checkFailedTitle')}
        message={getErrorText(error)}
      >
        <Button label={t('common:actions.retry')} onPress={checkCaptures} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.progress}>
      <PoseThumbnails captures={captures} size={96} />
      <Text variant="bodyStrong" align="center">
        {t('enrolment.checking')}
      </Text>
      <ActivityIndicator color={colors.primaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: 20 },
});
