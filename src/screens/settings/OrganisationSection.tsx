import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { SettingsSection } from './SettingsSection';

export function OrganisationSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('sections.organisation')}>
      <ListRow
        hasChevron
        icon={UserCog}
        title={t('team.title')}
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        hasChevron
        icon={ScrollText}
        title={t('audit.title')}
        onPress={() => navigation.navigate('AuditLog')}
      />
    </SettingsSection>
  );
}
