import { zodResolver } from '@hookform/resolvers/zod';
import LogOut from 'lucide-react-native/icons/log-out';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { IconText } from '../../components/display/IconText';
import { Banner } from '../../components/feedback/Banner';
import { NEXT_FIELD_PROPS } from '../../components/inputs/fieldProps';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackScreen } from '../../components/layout/StackScreen';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { Text } from '../../components/text/Text';
import { usePairing } from '../../hooks/terminal/usePairing';
import { useTerminalValue } from '../../hooks/terminal/useTerminalState';
import { useUnsentItems } from '../../hooks/terminal/useUnsentItems';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCurrentSite } from '../../hooks/useSession';
import { pairingFormSchema } from '../../services/terminal/terminalForms';
import { AdminPinFields, LabelField } from './TerminalFields';

function UnsentItemsNotices({ siteId }: { siteId: string }): ReactElement[] {
  const { t } = useTranslation('terminal');
  const items = useUnsentItems();
  const siteNamesById = new Map(items.map(item => [item.siteId, item.siteName]));
  return [...siteNamesById].map(([itemSiteId, siteName]) => (
    <Banner
      key={itemSiteId}
      tone={itemSiteId === siteId ? 'neutral' : 'warning'}
      message={t('pairing.unsentItems', {
        siteName,
        count: items.filter(item => item.siteId === itemSiteId).length,
      })}
      detail={t(itemSiteId === siteId ? 'pairing.unsentItemsSent' : 'pairing.unsentItemsKept')}
    />
  ));
}

export function PairingForm({ onPaired }: { onPaired: () => void }): ReactElement {
  const { t } = useTranslation('terminal');
  const site = useCurrentSite();
  const pairedSite = useTerminalValue('site');
  const pairTablet = usePairing();
  const form = useForm({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: { label: '', adminPin: '', repeatedPin: '' },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'terminal', async values => {
    await pairTablet(values);
    onPaired();
  });

  const footer = (
    <>
      {errorText !== undefined && <Banner message={errorText} />}
      <Button label={t('pairing.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <StackScreen width="form" eyebrow={site.name} title={t('pairing.title')} footer={footer}>
      <ScrollColumn>
        <Text color="textMuted">{t('pairing.introduction')}</Text>
        {pairedSite && (
          <Banner
            tone="warning"
            message={t('pairing.pairedElsewhere', { siteName: pairedSite.name })}
            detail={t('pairing.pairedElsewhereDetail')}
          />
        )}
        <UnsentItemsNotices siteId={site.id} />
        <FormProvider {...form}>
          <LabelField {...NEXT_FIELD_PROPS} onSubmitEditing={() => form.setFocus('adminPin')} />
          <AdminPinFields onSubmit={submitForm} />
        </FormProvider>
        <IconText
          icon={LogOut}
          variant="caption"
          color="textMuted"
          text={t('pairing.signOutNotice')}
        />
        <IconText icon={Pointer} variant="caption" color="textMuted" text={t('pairing.exitHint')} />
      </ScrollColumn>
      {discardSheet}
    </StackScreen>
  );
}
