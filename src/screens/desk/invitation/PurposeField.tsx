import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { Field } from '../../../components/inputs/Field';
import { TextField } from '../../../components/inputs/TextField';
import { VISIT_PURPOSES } from '../../../constants/visitPurposes';

const CHOICES = [...VISIT_PURPOSES, 'other'] as const;

interface PurposeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (purpose: string) => void;
  size?: 'staff' | 'kiosk';
}

export function PurposeField({ value, error, onChange, size }: PurposeFieldProps): ReactElement {
  const { t } = useTranslation('desk');
  const [choice, setChoice] = useState(
    value === '' ? null : (CHOICES.find(preset => preset === value) ?? 'other'),
  );

  function selectChoice(nextChoice: (typeof CHOICES)[number]): void {
    if (nextChoice !== choice) {
      setChoice(nextChoice);
      onChange(nextChoice === 'other' ? '' : nextChoice);
    }
  }

  return (
    <Field label={t('invite.purpose')} error={choice === 'other' ? undefined : error}>
      <ChipGroup
        isWrapping
        size={size}
        label={t('invite.purpose')}
        options={CHOICES.map(option => ({ value: option, label: t(`purposes.${option}`) }))}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'other' && (
        <TextField
          autoFocus={value === ''}
          size={size}
          isPrivate={size === 'kiosk'}
          isLabelHidden
          label={t('invite.otherPurpose')}
          placeholder={t('invite.otherPurpose')}
          returnKeyType="done"
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
