import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useEffect } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/inputs/FormTextField';
import { type SiteValues, suggestCodePrefix } from '../../services/site/siteSchema';
import { NEXT_FIELD_PROPS } from '../../components/inputs/fieldProps';
import { TimeZoneField } from './TimeZoneField';

interface SiteFieldsProps {
  form: UseFormReturn<SiteValues>;
  hasOrganisationName?: boolean;
  onSubmit: () => void;
}

/** A new site's prefix follows its name until the admin types a prefix. */
function useSuggestedPrefix({ getValues, setValue, subscribe }: UseFormReturn<SiteValues>): void {
  useEffect(() => {
    let suggestedPrefix = '';
    return subscribe({
      name: 'name',
      exact: true,
      formState: { values: true },
      callback({ name, values }) {
        if (name === 'name' && getValues('codePrefix') === suggestedPrefix) {
          suggestedPrefix = suggestCodePrefix(values.name);
          setValue('codePrefix', suggestedPrefix, { shouldValidate: suggestedPrefix.length === 3 });
        }
      },
    });
  }, [getValues, setValue, subscribe]);
}

export function SiteFields({ form, hasOrganisationName, onSubmit }: SiteFieldsProps): ReactElement {
  const { t } = useTranslation('setup');
  const { control } = form;
  const codePrefix = useWatch({ control, name: 'codePrefix' });
  useSuggestedPrefix(form);

  return (
    <>
      {hasOrganisationName && (
        <FormTextField
          {...NEXT_FIELD_PROPS}
          control={control}
          name="organisationName"
          label={t('fields.organisationName')}
          icon={Building}
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('name')}
        />
      )}
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        icon={MapPin}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('codePrefix')}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="codePrefix"
        label={t('fields.codePrefix')}
        hint={t('fields.codePrefixHint', { prefix: codePrefix.toUpperCase() || 'ABC' })}
        icon={Ticket}
        maxLength={3}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
