import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCurrentSite } from '../../../hooks/useSession';
import { useAppDispatch } from '../../../hooks/useStore';
import { useCreateSiteMutation, useUpdateSiteMutation } from '../../../redux/api/generatedApi';
import { siteSelected } from '../../../redux/slices/sessionSlice';
import { siteSchema } from '../../../services/site/siteSchema';
import { SiteFields } from '../../setup/SiteFields';

interface SiteFormSheetProps {
  /** Adds a site instead of editing the selected one. */
  isNew?: boolean;
  onClose: () => void;
}

export function SiteFormSheet({ isNew = false, onClose }: SiteFormSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { id, organisationName, name, timeZone, codePrefix } = useCurrentSite();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();
  const form = useForm({
    resolver: zodResolver(siteSchema),
    defaultValues: {
      organisationName,
      timeZone,
      ...(isNew ? { name: '', codePrefix: '' } : { name, codePrefix }),
    },
  });
  const isZoneChanged = useWatch({ control: form.control, name: 'timeZone' }) !== timeZone;
  const { submitForm, sheetProps } = useFormSubmit(form, 'settings', async values => {
    const request = isNew
      ? createSite({ siteCreate: values })
      : updateSite({ id, siteUpdate: values });
    dispatch(siteSelected(await request.unwrap()));
    showToast(t('site.saved', { name: values.name }));
    onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(isNew ? 'site.add' : 'site.edit')}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <SiteFields form={form} hasOrganisationName={!isNew} onSubmit={submitForm} />
      {isZoneChanged && !isNew && <Banner tone="warning" message={t('site.timeZoneWarning')} />}
    </FormSheet>
  );
}
