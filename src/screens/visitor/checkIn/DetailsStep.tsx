import { zodResolver } from '@hookform/resolvers/zod';
import Building2 from 'lucide-react-native/icons/building-2';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NEXT_FIELD_PROPS } from '../../../components/inputs/fieldProps';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { KioskHeading } from '../../../components/text/KioskHeading';
import { type VisitorDetails, visitorDetailsSchema } from '../../../services/visit/visitorInput';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { PurposeField } from '../../desk/invitation/PurposeField';
import { StepButton } from './StepButton';

interface DetailsStepProps {
  initialDetails: VisitorDetails;
  onInput: () => void;
  onContinue: (details: VisitorDetails) => void;
}

export function DetailsStep({
  initialDetails,
  onInput,
  onContinue,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation(['visitor', 'common']);
  const { isTablet } = useLayoutSize();
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver: zodResolver(visitorDetailsSchema),
    defaultValues: initialDetails,
  });
  const purpose = useController({ control, name: 'purpose' });
  const fieldProps = { control, size: 'kiosk', isPrivate: true } as const;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: onInput }),
    [onInput, subscribe],
  );

  return (
    <ScrollColumn contentStyle={isTablet ? styles.tabletContent : styles.phoneContent}>
      <KioskHeading isCentered={false} title={t('details.title')} />
      <FormTextField
        {...fieldProps}
        {...NEXT_FIELD_PROPS}
        name="name"
        icon={User}
        label={t('details.name')}
        autoFocus={initialDetails.name === ''}
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('company')}
      />
      <View style={styles.optionalFields}>
        <View style={styles.optionalField}>
          <FormTextField
            {...fieldProps}
            {...NEXT_FIELD_PROPS}
            isOptional
            name="company"
            icon={Building2}
            label={t('details.company')}
            autoCapitalize="words"
            onSubmitEditing={() => setFocus('phone')}
          />
        </View>
        <View style={styles.optionalField}>
          <FormTextField
            {...fieldProps}
            isOptional
            name="phone"
            icon={Phone}
            label={t('details.phone')}
            hint={t('details.phoneHint')}
            inputMode="tel"
            returnKeyType="done"
          />
        </View>
      </View>
      <PurposeField
        size="kiosk"
        value={purpose.field.value}
        error={purpose.fieldState.error?.message}
        onChange={purpose.field.onChange}
      />
      <StepButton
        label={t('common:actions.continue')}
        onPress={handleSubmit(details => onContinue(details))}
      />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  phoneContent: { gap: 12, paddingBottom: 16 },
  tabletContent: { gap: 24 },
  optionalFields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 12 },
  optionalField: { flexGrow: 1, flexBasis: 260 },
});
