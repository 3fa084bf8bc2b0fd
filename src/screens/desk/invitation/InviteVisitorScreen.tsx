import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building-2';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { NEXT_FIELD_PROPS } from '../../../components/inputs/fieldProps';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { Text } from '../../../components/text/Text';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useDevice } from '../../../hooks/useServices';
import { useCurrentSite } from '../../../hooks/useSession';
import { useCreateInvitationMutation } from '../../../redux/api/generatedApi';
import { createInvitationInput, invitationSchema } from '../../../services/desk/deskForms';
import { HostField } from './HostField';
import { PurposeField } from './PurposeField';
import { ScheduleFields } from './ScheduleFields';

export function InviteVisitorScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const showToast = useToast();
  const site = useCurrentSite();
  const { clock } = useDevice();
  const [createInvitation] = useCreateInvitationMutation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: createInvitationInput(clock.getEpochMs(), site.timeZone),
  });
  const { control, setFocus } = form;
  const host = useController({ control, name: 'hostEmployeeId' });
  const purpose = useController({ control, name: 'purpose' });
  const schedule = useController({ control, name: 'scheduledAt' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  // A retry of the same values reuses their id, so a lost response cannot invite twice.
  const idsByValues = useRef<Record<string, string>>({});

  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'desk', async values => {
    const id = (idsByValues.current[JSON.stringify(values)] ??= createUuid());
    const invitationCreate = { ...values, id, siteId: site.id };
    const { emailedAt, email, code } = await createInvitation({ invitationCreate }).unwrap();
    leaveScreen();
    if (emailedAt === null) {
      showToast(t('invite.savedWithoutMail', { code }), 'warning');
    } else {
      showToast(t('invite.sent', { email }));
    }
  });

  const nameFieldProps = {
    control,
    isPrivate: true,
    autoCapitalize: 'words',
    ...NEXT_FIELD_PROPS,
  } as const;

  return (
    <StackScreen
      width="form"
      eyebrow={site.name}
      title={t('invite.title')}
      footer={
        <>
          {errorText !== undefined && <Banner message={errorText} />}
          <Button
            icon={Send}
            label={t('invite.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollColumn>
        <FormTextField
          {...nameFieldProps}
          name="visitorName"
          label={t('invite.name')}
          icon={IdCard}
          onSubmitEditing={() => setFocus('company')}
        />
        <FormTextField
          {...nameFieldProps}
          isOptional
          name="company"
          label={t('invite.company')}
          icon={Building}
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          isPrivate
          control={control}
          name="email"
          label={t('invite.email')}
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          returnKeyType="done"
        />
        <HostField error={host.fieldState.error?.message} onChange={host.field.onChange} />
        <ScheduleFields
          value={schedule.field.value}
          error={schedule.fieldState.error?.message}
          onChange={schedule.field.onChange}
        />
        <PurposeField
          value={purpose.field.value}
          error={purpose.fieldState.error?.message}
          onChange={purpose.field.onChange}
        />
        <Text variant="caption" color="textMuted">
          {t('invite.explanation')}
        </Text>
      </ScrollColumn>
      {discardSheet}
    </StackScreen>
  );
}
