import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/display/Badge';
import { Checkbox } from '../../../components/inputs/Checkbox';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { KioskHeading } from '../../../components/text/KioskHeading';
import { Text } from '../../../components/text/Text';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { StepButton } from './StepButton';

interface AgreementStepProps {
  /** A version rather than a flag, so that an edit of the text withdraws the tick. */
  acceptedVersion: number | null;
  isSubmitting: boolean;
  onAcceptedVersionChange: (version: number | null) => void;
  onSubmit: (version: number) => void;
}

export function AgreementStep({
  acceptedVersion,
  isSubmitting,
  onAcceptedVersionChange,
  onSubmit,
}: AgreementStepProps): ReactElement {
  const { t } = useTranslation('visitor');
  const { isTablet, gutter } = useLayoutSize();
  const { organisationName, agreementText, agreementVersion } = useKioskSite();
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isAccepted = acceptedVersion === agreementVersion;
  const padding = isTablet ? 24 : 16;

  function submitAgreement(): void {
    setHasAttemptedSubmit(true);
    if (isAccepted) {
      onSubmit(agreementVersion);
    }
  }

  return (
    <View style={[styles.step, { paddingBottom: gutter }]}>
      <KioskHeading isCentered={false} title={t('agreement.title')} />
      <Card isPadded={false} style={styles.document}>
        <View style={[styles.documentHeader, { paddingHorizontal: padding }]}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.documentTitle}>
            {t('agreement.documentTitle', { organisation: organisationName })}
          </Text>
          <Badge tone="neutral" label={t('agreement.version', { version: agreementVersion })} />
        </View>
        <Divider />
        <ScrollView
          key={agreementVersion}
          ref={scrollRef}
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          contentContainerStyle={{ padding }}
        >
          <Text variant={isTablet ? 'lead' : 'body'}>{agreementText}</Text>
        </ScrollView>
      </Card>
      <Checkbox
        size="kiosk"
        label={t('agreement.accept')}
        value={isAccepted}
        error={hasAttemptedSubmit && !isAccepted ? t('validation.agreement') : undefined}
        onChange={isChecked => onAcceptedVersionChange(isChecked ? agreementVersion : null)}
      />
      <StepButton
        label={t('agreement.submit')}
        isLoading={isSubmitting}
        onPress={submitAgreement}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: 16 },
  document: { flexShrink: 1 },
  documentHeader: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 16 },
  documentTitle: { flex: 1 },
});
