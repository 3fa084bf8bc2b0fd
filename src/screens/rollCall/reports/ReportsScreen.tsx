import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { StackScreen } from '../../../components/layout/StackScreen';
import { TwoPanes } from '../../../components/layout/TwoPanes';
import { ItemList } from '../../../components/lists/ItemList';
import { getPagingProps } from '../../../components/lists/pagingProps';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import type { RollCallSummary } from '../../../redux/api/generatedApi';
import { useListRollCallPagesInfiniteQuery } from '../../../redux/api/rollCallApi';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { RosterSkeleton } from '../RosterSkeleton';
import { ReportCard } from './ReportCard';
import { ReportDetail } from './ReportDetail';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  const site = useCurrentSite();
  const { isWide } = useLayoutSize();
  const getErrorText = useErrorText('rollCall');
  const query = useListRollCallPagesInfiniteQuery({ siteId: site.id });
  const [chosenId, setChosenId] = useState<string>();
  const summaries = query.data?.pages.flatMap(page => page.items) ?? [];
  const selectedId = chosenId ?? summaries.at(0)?.id;

  function openReport({ id, startedAt }: RollCallSummary): void {
    setChosenId(id);
    if (!isWide) {
      navigation.navigate('RollCallReport', { rollCallId: id, startedAt });
    }
  }

  const list = (
    <ItemList
      variant="cards"
      items={summaries}
      getKey={summary => summary.id}
      renderItem={summary => (
        <ReportCard
          summary={summary}
          isSelected={isWide && summary.id === selectedId}
          onPress={() => openReport(summary)}
        />
      )}
      {...getPagingProps(query)}
      onRefresh={query.refetch}
    />
  );

  return (
    <StackScreen width="wide" eyebrow={site.name} title={t('reports.title')}>
      <QueryContent query={query} getErrorText={getErrorText} skeleton={<RosterSkeleton />}>
        {() =>
          selectedId ? (
            <TwoPanes
              list={list}
              detail={<ReportDetail key={selectedId} rollCallId={selectedId} />}
            />
          ) : (
            <ScrollColumn onRefresh={query.refetch}>
              <EmptyState
                icon={ClipboardCheck}
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
              />
            </ScrollColumn>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
