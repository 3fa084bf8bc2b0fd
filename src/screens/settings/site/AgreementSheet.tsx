import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCurrentSite } from '../../../hooks/useSession';
import { useUpdateSiteMutation } from '../../../redux/api/generatedApi';
import { agreementSchema } from '../../../services/site/siteSchema';

export function AgreementSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { id, agreementText, agreementVersion } = useCurrentSite();
  const [updateSite] = useUpdateSiteMutation();
  const form = useForm({
    resolver: zodResolver(agreementSchema),
    defaultValues: { agreementText },
  });
  const { sheetProps } = useFormSubmit(form, 'settings', async siteUpdate => {
    await updateSite({ id, siteUpdate }).unwrap();
    showToast(t('agreement.saved'));
    onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('agreement.title')}
      subtitle={t('agreement.version', { version: agreementVersion })}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <FormTextField
        multiline
        numberOfLines={8}
        control={form.control}
        name="agreementText"
        label={t('agreement.label')}
        hint={t('agreement.hint')}
      />
    </FormSheet>
  );
}
