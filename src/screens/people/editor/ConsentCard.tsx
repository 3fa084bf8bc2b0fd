import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../../components/display/IconText';
import { Checkbox } from '../../../components/inputs/Checkbox';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { EmployeeResponse } from '../../../redux/api/generatedApi';

interface ConsentCardProps {
  isPinOnly: boolean;
  /** The stored consent, which replaces the checkbox. */
  record: Pick<EmployeeResponse, 'consentAt' | 'consentVersion'> | null;
  value: boolean;
  error?: string;
  onChange: (hasConsent: boolean) => void;
}

export function ConsentCard({
  isPinOnly,
  record,
  ...checkboxProps
}: ConsentCardProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatInstantDate } = useTimeFormat(useCurrentSite().timeZone);
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('consent.title')}
      </Text>
      <Text variant="label" weight="regular">
        {t(isPinOnly ? 'consent.pinOnly' : 'consent.face')}
      </Text>
      {record?.consentAt ? (
        <IconText
          icon={ShieldCheck}
          variant="label"
          color="primaryText"
          text={t('consent.recorded', {
            date: formatInstantDate(record.consentAt, 'dayMonthYear'),
            version: record.consentVersion,
          })}
        />
      ) : (
        <Checkbox label={t('consent.checkbox')} {...checkboxProps} />
      )}
    </Card>
  );
}
