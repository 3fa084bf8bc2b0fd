import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { TabScreen } from '../../../components/layout/TabScreen';
import { ItemList } from '../../../components/lists/ItemList';
import { getPagingProps } from '../../../components/lists/pagingProps';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { LIVE_QUERY_OPTIONS } from '../../../redux/api/baseApi';
import type { EmployeeFilter } from '../../../redux/api/generatedApi';
import { useListEmployeePagesInfiniteQuery } from '../../../redux/api/peopleApi';
import { MODEL_ID } from '../../../services/face/faceVector';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { EmployeeFilters } from './EmployeeFilters';
import { EmployeeRow, EmployeeTableHeader, EmployeeTableRow } from './EmployeeRow';
import { NoMatchState } from './NoMatchState';

export function PeopleScreen(): ReactElement {
  const site = useCurrentSite();
  const { t } = useTranslation(['people', 'common']);
  const getErrorText = useErrorText('people');
  const navigation = useNavigation();
  const { isTablet, isWide } = useLayoutSize();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<EmployeeFilter>('all');
  const search = useDebouncedValue(searchText.trim());
  const query = useListEmployeePagesInfiniteQuery(
    { siteId: site.id, search, filter, modelId: MODEL_ID },
    LIVE_QUERY_OPTIONS,
  );
  // The previous rows stay while a new search loads, but not when it fails.
  const data = query.isError ? query.currentData : query.data;
  const employees = data?.pages.flatMap(page => page.items);
  const isSiteEmpty = search === '' && query.currentData?.pages[0].counts.all === 0;
  const Row = isWide ? EmployeeTableRow : EmployeeRow;

  const openEditor = (employeeId?: string): void =>
    navigation.navigate('EmployeeEditor', { employeeId });
  const openImport = (): void => navigation.navigate('EmployeeImport');

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  const actions = (
    <>
      {isTablet ? (
        <Button
          variant="secondary"
          size="small"
          icon={FileUp}
          label={t('list.importShort')}
          onPress={openImport}
        />
      ) : (
        <IconButton icon={FileUp} label={t('list.importShort')} onPress={openImport} />
      )}
      <Button
        size="small"
        icon={Plus}
        label={t('common:actions.add')}
        onPress={() => openEditor()}
      />
    </>
  );

  const emptySiteState = (
    <ScrollColumn onRefresh={query.refetch}>
      <EmptyState
        icon={UserRoundPlus}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      >
        <Button label={t('list.add')} onPress={() => openEditor()} />
        <Button variant="outline" label={t('list.import')} onPress={openImport} />
      </EmptyState>
    </ScrollColumn>
  );

  return (
    <TabScreen eyebrow={site.name} title={t('list.title')} actions={actions}>
      {!isSiteEmpty && (
        <EmployeeFilters
          searchText={searchText}
          filter={filter}
          counts={data?.pages[0].counts}
          onChangeSearch={setSearchText}
          onChangeFilter={setFilter}
        />
      )}
      <QueryContent query={{ ...query, data: employees }} getErrorText={getErrorText}>
        {items =>
          isSiteEmpty ? (
            emptySiteState
          ) : (
            <>
              {isWide && items.length > 0 && <EmployeeTableHeader />}
              <ItemList
                key={`${filter}:${search}`}
                items={items}
                getKey={employee => employee.id}
                renderItem={employee => (
                  <Row employee={employee} onPress={() => openEditor(employee.id)} />
                )}
                emptyState={
                  query.currentData && (
                    <NoMatchState search={search} filter={filter} onClear={clearFilters} />
                  )
                }
                onRefresh={query.refetch}
                {...getPagingProps(query)}
              />
            </>
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
