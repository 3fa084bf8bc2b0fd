import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { useServices } from '../../../hooks/useServices';
import { useCurrentSite } from '../../../hooks/useSession';
import { RollCallFrame } from './RollCallFrame';

export function StaffRollCallScreen(): ReactElement {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  const { staffRollCall } = useServices();
  const site = useCurrentSite();
  return (
    <RollCallFrame
      service={staffRollCall}
      site={site}
      startActions={
        <Button
          size="small"
          variant="secondary"
          icon={History}
          label={t('reports.action')}
          onPress={() => navigation.navigate('RollCallReports')}
        />
      }
    />
  );
}
