import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSiteUpdate } from '../../../hooks/settings/useSiteUpdate';
import { SettingsSection } from '../SettingsSection';
import { ThresholdSheet } from './ThresholdSheet';

export function ClockingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  // Unlike a banner in the list, a toast is visible at any scroll position.
  const { site, saveSettings, isSaving } = useSiteUpdate(reason =>
    showToast(t('notSaved', { reason }), 'danger'),
  );
  const [openSheet, setOpenSheet] = useState<'threshold' | 'livenessOff'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function saveLiveness(livenessEnabled: boolean): void {
    closeSheet();
    void saveSettings({ livenessEnabled });
  }

  return (
    <>
      <SettingsSection title={t('sections.clocking')}>
        <ListRow
          hasChevron
          icon={ScanFace}
          title={t('threshold.title')}
          value={site.matchThreshold.toFixed(2)}
          onPress={() => setOpenSheet('threshold')}
        />
        <SwitchRow
          icon={ShieldCheck}
          label={t('liveness.title')}
          description={t('liveness.description')}
          value={site.livenessEnabled}
          isDisabled={isSaving}
          onChange={isOn => (isOn ? saveLiveness(true) : setOpenSheet('livenessOff'))}
        />
        <SwitchRow
          icon={Grid3x3}
          label={t('pinFallback.title')}
          description={t('pinFallback.description')}
          value={site.pinFallback}
          isDisabled={isSaving}
          onChange={pinFallback => saveSettings({ pinFallback })}
        />
      </SettingsSection>
      {openSheet === 'threshold' && <ThresholdSheet onClose={closeSheet} />}
      {openSheet === 'livenessOff' && (
        <ConfirmSheet
          isDestructive
          title={t('liveness.confirmTitle')}
          message={t('liveness.confirmMessage')}
          confirmLabel={t('liveness.confirm')}
          onConfirm={() => saveLiveness(false)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
