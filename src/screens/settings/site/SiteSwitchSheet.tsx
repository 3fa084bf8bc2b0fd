import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { OptionRow } from '../../../components/inputs/OptionRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCurrentSite } from '../../../hooks/useSession';
import { useAppDispatch } from '../../../hooks/useStore';
import type { SiteResponse } from '../../../redux/api/generatedApi';
import { siteSelected } from '../../../redux/slices/sessionSlice';
import { formatTimeZone } from '../../../services/site/timeZones';

interface SiteSwitchSheetProps {
  sites: SiteResponse[];
  onAdd?: () => void;
  onClose: () => void;
}

export function SiteSwitchSheet({ sites, onAdd, onClose }: SiteSwitchSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const currentSite = useCurrentSite();

  function selectSite(site: SiteResponse): void {
    dispatch(siteSelected(site));
    onClose();
  }

  return (
    <Sheet
      title={t('site.switch')}
      footer={
        onAdd && <Button variant="outline" icon={Plus} label={t('site.add')} onPress={onAdd} />
      }
      onClose={onClose}
    >
      <RowGroup>
        {sites.map(site => (
          <OptionRow
            key={site.id}
            label={site.name}
            description={formatTimeZone(site.timeZone)}
            isSelected={site.id === currentSite.id}
            onPress={() => selectSite(site)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
