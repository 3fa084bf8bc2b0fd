import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useCreateSiteMutation } from '../../redux/api/generatedApi';
import { signOut } from '../../redux/sessionThunks';
import { firstSiteCreated } from '../../redux/slices/sessionSlice';
import { siteSchema } from '../../services/site/siteSchema';
import { BrandHeading } from '../auth/BrandHeading';
import { SiteFields } from './SiteFields';

export function SiteSetupScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const { locale } = useDevice();
  const dispatch = useAppDispatch();
  const [createSite] = useCreateSiteMutation();
  const form = useForm({
    resolver: zodResolver(siteSchema),
    defaultValues: {
      organisationName: '',
      name: '',
      timeZone: locale.getTimeZone(),
      codePrefix: '',
    },
  });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'setup', async siteCreate =>
    dispatch(firstSiteCreated(await createSite({ siteCreate }).unwrap())),
  );

  return (
    <ScreenFrame width="form">
      <ScrollColumn isCentered>
        <BrandHeading title={t('title')} message={t('message')} />
        <SiteFields hasOrganisationName form={form} onSubmit={submitForm} />
        {errorText !== undefined && <Banner message={errorText} />}
        <Button label={t('submit')} isLoading={isSubmitting} onPress={submitForm} />
        <Button
          variant="link"
          size="small"
          label={t('signOut')}
          isDisabled={isSubmitting}
          onPress={() => dispatch(signOut())}
        />
      </ScrollColumn>
    </ScreenFrame>
  );
}
