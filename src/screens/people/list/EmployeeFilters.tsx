import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { SearchField } from '../../../components/inputs/SearchField';
import type { EmployeeCounts, EmployeeFilter } from '../../../redux/api/generatedApi';
import { useLayoutSize } from '../../../themes/useLayoutSize';

const FILTERS: EmployeeFilter[] = ['all', 'clockedIn', 'noFace', 'inactive'];

interface EmployeeFiltersProps {
  searchText: string;
  filter: EmployeeFilter;
  counts?: EmployeeCounts;
  onChangeSearch: (searchText: string) => void;
  onChangeFilter: (filter: EmployeeFilter) => void;
}

export function EmployeeFilters({
  searchText,
  filter,
  counts,
  onChangeSearch,
  onChangeFilter,
}: EmployeeFiltersProps): ReactElement {
  const { t } = useTranslation('people');
  const { isWide, isLandscape } = useLayoutSize();
  const isSingleRow = isWide && isLandscape;
  const offersInactive = filter === 'inactive' || Boolean(counts?.inactive);
  const options = FILTERS.filter(value => value !== 'inactive' || offersInactive).map(value => ({
    value,
    label: t(`list.filters.${value}`),
    count: counts?.[value],
  }));
  return (
    <View style={[styles.filters, isSingleRow && styles.row]}>
      <View style={isSingleRow && styles.search}>
        <SearchField label={t('list.search')} value={searchText} onChangeText={onChangeSearch} />
      </View>
      <ChipGroup
        label={t('list.filterLabel')}
        options={options}
        value={filter}
        onChange={onChangeFilter}
        isWrapping={isSingleRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1 },
});
