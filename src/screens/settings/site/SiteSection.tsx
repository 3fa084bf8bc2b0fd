import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/lists/ListRow';
import { useCurrentSite } from '../../../hooks/useSession';
import type { SiteResponse } from '../../../redux/api/generatedApi';
import { formatTimeZone } from '../../../services/site/timeZones';
import { joinDetails } from '../../../services/text/joinDetails';
import { SettingsSection } from '../SettingsSection';
import { AgreementSheet } from './AgreementSheet';
import { SiteFormSheet } from './SiteFormSheet';
import { SiteSwitchSheet } from './SiteSwitchSheet';

interface SiteSectionProps {
  sites: SiteResponse[];
  isAdmin: boolean;
}

export function SiteSection({ sites, isAdmin }: SiteSectionProps): ReactElement {
  const { t } = useTranslation(['settings', 'terminal']);
  const navigation = useNavigation();
  const site = useCurrentSite();
  const [openSheet, setOpenSheet] = useState<'edit' | 'switch' | 'add' | 'agreement'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <SettingsSection title={t('sections.site')}>
        <ListRow
          icon={MapPin}
          title={site.name}
          subtitle={joinDetails(site.organisationName, formatTimeZone(site.timeZone))}
          hasChevron={isAdmin}
          onPress={isAdmin ? () => setOpenSheet('edit') : undefined}
        />
        {(isAdmin || sites.length > 1) && (
          <ListRow
            hasChevron
            icon={ArrowLeftRight}
            title={t(isAdmin ? 'site.switchOrAdd' : 'site.switch')}
            onPress={() => setOpenSheet('switch')}
          />
        )}
        {isAdmin && (
          <ListRow
            hasChevron
            icon={Tablet}
            title={t('terminal:list.title')}
            onPress={() => navigation.navigate('Terminals')}
          />
        )}
        {isAdmin && (
          <ListRow
            hasChevron
            icon={FileText}
            title={t('agreement.title')}
            onPress={() => setOpenSheet('agreement')}
          />
        )}
      </SettingsSection>
      {openSheet === 'switch' && (
        <SiteSwitchSheet
          sites={sites}
          onAdd={isAdmin ? () => setOpenSheet('add') : undefined}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'edit' && <SiteFormSheet onClose={closeSheet} />}
      {openSheet === 'add' && <SiteFormSheet isNew onClose={closeSheet} />}
      {openSheet === 'agreement' && <AgreementSheet onClose={closeSheet} />}
    </>
  );
}
