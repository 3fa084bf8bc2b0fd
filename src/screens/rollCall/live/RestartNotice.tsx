import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RollCallService } from '../../../services/rollCall/rollCallService';

/** In a new emergency, the marks of a drill that nobody ended would show missing people as safe. */
export function RestartNotice({ service }: { service: RollCallService }): ReactElement {
  const { t } = useTranslation('rollCall');
  const [isConfirming, setIsConfirming] = useState(false);

  function restartRollCall(): void {
    service.endRollCall();
    service.startRollCall();
  }

  return (
    <>
      <Banner
        tone="warning"
        message={t('restart.notice')}
        action={{ label: t('restart.action'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('restart.title')}
          message={t('restart.message')}
          confirmLabel={t('start.action')}
          onConfirm={restartRollCall}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
