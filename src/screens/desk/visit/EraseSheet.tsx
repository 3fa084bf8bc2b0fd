import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { Checkbox } from '../../../components/inputs/Checkbox';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { useVisitText } from '../../../hooks/desk/useVisitText';
import { useErrorText } from '../../../hooks/useErrorText';
import { useEraseVisitorMutation, usePreviewErasureQuery } from '../../../redux/api/generatedApi';
import type { VisitResponse } from '../../../redux/api/generatedApi';

interface EraseSheetProps {
  visit: VisitResponse;
  onClose: () => void;
}

export function EraseSheet({ visit, onClose }: EraseSheetProps): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const showToast = useToast();
  const getErrorText = useErrorText('desk');
  const { name } = useVisitText(visit);
  const preview = usePreviewErasureQuery({ id: visit.id });
  const [sendErasure, erasure] = useEraseVisitorMutation();
  const [includeOtherVisits, setIncludeOtherVisits] = useState(true);
  const otherVisitCount = preview.data?.otherVisitCount ?? 0;

  async function eraseVisitor(): Promise<void> {
    const visitorErasure = { includeOtherVisits: includeOtherVisits && otherVisitCount > 0 };
    const { data } = await sendErasure({ id: visit.id, visitorErasure });
    if (data) {
      onClose();
      showToast(t('erase.done', { count: data.erasedVisitCount }));
    }
  }

  return (
    <Sheet
      title={t('erase.title', { name })}
      onClose={onClose}
      footer={
        <>
          <Button
            isDestructive
            label={t('erase.confirm')}
            isDisabled={!preview.data}
            isLoading={erasure.isLoading}
            onPress={eraseVisitor}
          />
          <Button variant="outline" label={t('common:actions.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textMuted">{t('erase.message')}</Text>
      {otherVisitCount > 0 && (
        <Checkbox
          label={t('erase.otherVisits', { count: otherVisitCount })}
          description={t('erase.otherVisitsHint')}
          value={includeOtherVisits}
          onChange={setIncludeOtherVisits}
        />
      )}
      {erasure.error && <Banner message={getErrorText(erasure.error)} />}
      {preview.error && !preview.data && (
        <Banner
          message={getErrorText(preview.error)}
          action={{ label: t('common:actions.retry'), onPress: preview.refetch }}
        />
      )}
    </Sheet>
  );
}
