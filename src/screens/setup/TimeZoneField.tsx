import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSheetField } from '../../components/inputs/ListSheetField';
import { OptionRow } from '../../components/inputs/OptionRow';
import { SearchField } from '../../components/inputs/SearchField';
import { ItemList } from '../../components/lists/ItemList';
import { useDevice } from '../../hooks/useServices';
import { createSearch } from '../../services/search/searchText';
import { formatTimeZone, formatZoneClock, listTimeZones } from '../../services/site/timeZones';

interface TimeZoneFieldProps {
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneList({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('setup');
  const { clock } = useDevice();
  const [query, setQuery] = useState('');
  const searchZones = useMemo(
    () => createSearch(listTimeZones(value), zone => [formatTimeZone(zone), zone]),
    [value],
  );

  return (
    <>
      <SearchField autoFocus label={t('timeZone.search')} value={query} onChangeText={setQuery} />
      <ItemList
        items={searchZones(query)}
        getKey={zone => zone}
        renderItem={zone => (
          <OptionRow
            label={formatTimeZone(zone)}
            description={formatZoneClock(zone, clock.getEpochMs())}
            isSelected={zone === value}
            onPress={() => onChange(zone)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('timeZone.noMatchTitle')}
            message={t('timeZone.noMatchMessage')}
          />
        }
      />
    </>
  );
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <ListSheetField
      label={t('fields.timeZone')}
      icon={Globe}
      text={formatTimeZone(value)}
      placeholder={t('common:field.choose')}
      error={error}
      renderList={onSelect => <TimeZoneList value={value} onChange={onSelect} />}
      onChange={onChange}
    />
  );
}
