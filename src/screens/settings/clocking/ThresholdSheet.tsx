import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/buttons/IconButton';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { Text } from '../../../components/text/Text';
import { useSiteUpdate } from '../../../hooks/settings/useSiteUpdate';
import {
  addHundredths,
  getThresholdLevel,
  MAX_THRESHOLD,
  MIN_THRESHOLD,
} from '../../../services/site/matchThreshold';

const LEVEL_COLORS = {
  unsafe: 'danger',
  lenient: 'warning',
  balanced: 'primaryText',
  strict: 'warning',
  veryStrict: 'warning',
} as const;

export function ThresholdSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { site, saveSettings, isSaving, errorText } = useSiteUpdate();
  const [threshold, setThreshold] = useState(site.matchThreshold);
  const [isConfirming, setIsConfirming] = useState(false);
  const level = getThresholdLevel(threshold);
  const needsConfirmation = level === 'unsafe' && threshold < site.matchThreshold;
  const value = threshold.toFixed(2);

  async function saveThreshold(): Promise<void> {
    setIsConfirming(false);
    if (await saveSettings({ matchThreshold: threshold })) {
      showToast(t('threshold.saved', { value }));
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('threshold.title')}
      subtitle={t('threshold.subtitle')}
      submitLabel={t('common:actions.save')}
      isDirty={threshold !== site.matchThreshold}
      isSubmitting={isSaving}
      error={errorText}
      onSubmit={needsConfirmation ? () => setIsConfirming(true) : saveThreshold}
      onClose={onClose}
    >
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          size="kiosk"
          label={t('threshold.lower')}
          isDisabled={threshold <= MIN_THRESHOLD}
          onPress={() => setThreshold(addHundredths(threshold, -1))}
        />
        <Text variant="display" aria-live="polite">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          size="kiosk"
          label={t('threshold.raise')}
          isDisabled={threshold >= MAX_THRESHOLD}
          onPress={() => setThreshold(addHundredths(threshold, 1))}
        />
      </View>
      <ProgressBar
        label={t('threshold.title')}
        color={LEVEL_COLORS[level]}
        progress={(threshold - MIN_THRESHOLD) / (MAX_THRESHOLD - MIN_THRESHOLD)}
      />
      <View style={styles.explanation}>
        <Text variant="bodyStrong" color={LEVEL_COLORS[level]} align="center">
          {t(`threshold.levels.${level}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`threshold.levels.${level}.message`)}
        </Text>
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('threshold.confirmTitle', { value })}
          message={t('threshold.confirmMessage')}
          confirmLabel={t('threshold.confirm', { value })}
          onConfirm={saveThreshold}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
  // A constant height keeps the buttons under the finger while the text changes.
  explanation: { gap: 4, minHeight: 124 },
});
