import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSiteUpdate } from '../../../hooks/settings/useSiteUpdate';
import { SettingsSection } from '../SettingsSection';
import { ThresholdSheet } from './ThresholdSheet';

export function ClockingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { site, saveSettings, isSaving, errorText } = useSiteUpdate();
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
      {errorText !== undefined && <Banner message={t('notSaved')} detail={errorText} />}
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
