import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { SearchField } from '../../../components/inputs/SearchField';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { StackScreen } from '../../../components/layout/StackScreen';
import { TwoPanes } from '../../../components/layout/TwoPanes';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListVisitPagesInfiniteQuery } from '../../../redux/api/deskApi';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { PaneEmptyState } from '../PaneEmptyState';
import { VisitDetail } from '../visit/VisitDetail';
import { LogExportSheet } from './LogExportSheet';
import { LogList } from './LogList';
import { LogPeriodFilter, type PeriodSelection } from './LogPeriodFilter';

export function VisitorLogScreen(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const navigation = useNavigation();
  const site = useCurrentSite();
  const { isWide } = useLayoutSize();
  const getErrorText = useErrorText('desk');
  const [searchInput, setSearchInput] = useState('');
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'all', range: null });
  const [selectedId, setSelectedId] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const search = useDebouncedValue(searchInput.trim());
  const { range } = selection;

  const query = useListVisitPagesInfiniteQuery({ siteId: site.id, search, ...range });
  const visits = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items),
    [query.currentData],
  );
  const selectedVisit = visits?.find(visit => visit.id === selectedId);

  function openVisit(visit: VisitResponse): void {
    if (isWide) {
      setSelectedId(visit.id);
    } else {
      navigation.navigate('Visit', { initialVisit: visit });
    }
  }

  if (visits?.length === 0 && search === '' && range === null) {
    return (
      <StackScreen width="wide" eyebrow={site.name} title={t('log.title')}>
        <ScrollColumn onRefresh={query.refetch}>
          <EmptyState icon={History} title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
        </ScrollColumn>
      </StackScreen>
    );
  }

  const list = (
    <>
      <SearchField label={t('search.label')} value={searchInput} onChangeText={setSearchInput} />
      <LogPeriodFilter value={selection} onChange={setSelection} />
      <QueryContent query={{ ...query, data: visits }} getErrorText={getErrorText}>
        {loadedVisits => (
          <LogList
            visits={loadedVisits}
            selectedId={isWide ? selectedId : undefined}
            onOpen={openVisit}
            onRefresh={query.refetch}
            onEndReached={
              query.hasNextPage && !query.isFetching && !query.isError
                ? query.fetchNextPage
                : undefined
            }
            isLoadingMore={query.isFetchingNextPage}
            emptyState={
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title={t('search.noMatchTitle')}
                message={t('search.noMatchLog')}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
  const detail = selectedVisit ? (
    <VisitDetail key={selectedVisit.id} visit={selectedVisit} />
  ) : (
    <PaneEmptyState icon={History} title={t('log.selectTitle')} message={t('log.selectMessage')} />
  );

  return (
    <StackScreen
      width="wide"
      eyebrow={site.name}
      title={t('log.title')}
      actions={
        <Button
          size="small"
          variant="secondary"
          icon={Share}
          label={t('common:actions.export')}
          isDisabled={!visits?.length}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <TwoPanes list={list} detail={detail} />
      {isExportOpen && (
        <LogExportSheet range={range} search={search} onClose={() => setIsExportOpen(false)} />
      )}
    </StackScreen>
  );
}
