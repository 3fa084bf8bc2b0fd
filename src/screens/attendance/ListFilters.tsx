import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/inputs/ChipGroup';
import { SearchField } from '../../components/inputs/SearchField';
import { useFontScale } from '../../themes/useFontScale';
import { useLayoutSize } from '../../themes/useLayoutSize';

interface ListFiltersProps<Filter extends string> {
  options: { value: Filter; label: string; count?: number }[];
  value: Filter;
  onChange: (filter: Filter) => void;
  searchText: string;
  onChangeSearch: (searchText: string) => void;
}

export function ListFilters<Filter extends string>({
  searchText,
  onChangeSearch,
  ...chipProps
}: ListFiltersProps<Filter>): ReactElement {
  const { t } = useTranslation('attendance');
  const { isTablet } = useLayoutSize();
  const searchStyle = { flexGrow: 1, flexBasis: 260 * useFontScale() };
  return (
    <View style={[styles.filters, isTablet && styles.row]}>
      <View style={isTablet && searchStyle}>
        <SearchField label={t('search')} value={searchText} onChangeText={onChangeSearch} />
      </View>
      <ChipGroup {...chipProps} label={t('filters.label')} isWrapping={isTablet} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
