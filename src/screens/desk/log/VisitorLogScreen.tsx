import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { SearchField } from '../../../components/inputs/SearchField';
import { StackScreen } from '../../../components/layout/StackScreen';
import { TwoPanes } from '../../../components/layout/TwoPanes';
import { useLogEntries } from '../../../hooks/desk/useLogEntries';
import { useOpenEntry } from '../../../hooks/desk/useOpenEntry';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { EntryDetail } from '../EntryDetail';
import { PaneEmptyState } from '../PaneEmptyState';
import { LogExportSheet } from './LogExportSheet';
import { LogList } from './LogList';
import { LogPeriodFilter, type PeriodSelection } from './LogPeriodFilter';

export function VisitorLogScreen(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const site = useCurrentSite();
  const { isWide } = useLayoutSize();
  const getErrorText = useErrorText('desk');
  const [searchInput, setSearchInput] = useState('');
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'all', range: null });
  const [selectedId, setSelectedId] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const search = useDebouncedValue(searchInput.trim());
  const { range } = selection;

  const query = useLogEntries(search, range);
  const { data: visits = [], invitations } = query;
  const selectedEntry = [...visits, ...invitations].find(entry => entry.id === selectedId);
  const openEntry = useOpenEntry(setSelectedId);

  const isLogEmpty = query.data?.length === 0 && search === '' && range === null;
  const placeholder = {
    icon: History,
    title: t(isLogEmpty ? 'log.emptyTitle' : 'log.selectTitle'),
    message: t(isLogEmpty ? 'log.emptyMessage' : 'log.selectMessage'),
  };
  const noMatch = {
    icon: SearchX,
    tone: 'neutral',
    title: t('search.noMatchTitle'),
    message: t('search.noMatchLog'),
  } as const;
  const emptyState = <EmptyState {...(isLogEmpty ? placeholder : noMatch)} />;

  const list = (
    <>
      <SearchField label={t('search.label')} value={searchInput} onChangeText={setSearchInput} />
      <LogPeriodFilter value={selection} onChange={setSelection} />
      <QueryContent query={query} getErrorText={getErrorText}>
        {loadedVisits => (
          <LogList
            {...query.pagingProps}
            visits={loadedVisits}
            invitations={invitations}
            selectedId={isWide ? selectedId : undefined}
            onOpen={openEntry}
            onRefresh={query.refetch}
            emptyState={isLogEmpty && isWide ? undefined : emptyState}
          />
        )}
      </QueryContent>
    </>
  );
  const detail = selectedEntry ? (
    <EntryDetail entry={selectedEntry} />
  ) : (
    <PaneEmptyState {...placeholder} />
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
          isDisabled={visits.length === 0}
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
