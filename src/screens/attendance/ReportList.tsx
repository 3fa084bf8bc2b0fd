import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/feedback/ErrorState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { ItemList, type ItemListProps } from '../../components/lists/ItemList';
import { getPagingProps } from '../../components/lists/pagingProps';
import type { ReportQueries } from '../../hooks/attendance/reportQueries';
import { useErrorText } from '../../hooks/useErrorText';
import { RADII } from '../../themes/tokens';
import { TerminalLagBanner } from '../terminal/TerminalLagBanner';
import { FigureRow } from './Figures';

interface ReportListProps<Summary, Item>
  extends
    ReportQueries<Summary>,
    Pick<ItemListProps<Item>, 'emptyState' | 'getKey' | 'renderItem' | 'variant'> {
  /** Undefined until the rows of the current filters have loaded. */
  items: Item[] | undefined;
  renderHeader: (summary: Summary) => ReactElement;
}

/** Summary figures over paged rows. The header, with its search field, stays while rows load. */
export function ReportList<Summary, Item>({
  summaryQuery,
  pagesQuery,
  items,
  renderHeader,
  emptyState,
  ...listProps
}: ReportListProps<Summary, Item>): ReactElement {
  const getErrorText = useErrorText('attendance');
  const refetch = (): Promise<unknown> =>
    Promise.all([summaryQuery.refetch(), pagesQuery.refetch()]);
  const query = {
    data: summaryQuery.currentData,
    error:
      items || !summaryQuery.currentData ? (summaryQuery.error ?? pagesQuery.error) : undefined,
    isFetching: summaryQuery.isFetching,
    refetch,
  };
  const placeholder = pagesQuery.error ? (
    <ErrorState
      message={getErrorText(pagesQuery.error)}
      isRetrying={pagesQuery.isFetching}
      onRetry={refetch}
    />
  ) : (
    <ListSkeleton />
  );

  return (
    <QueryContent query={query} getErrorText={getErrorText} skeleton={<ReportSkeleton />}>
      {summary => (
        <ItemList
          {...listProps}
          items={items ?? []}
          header={
            <>
              <TerminalLagBanner />
              {renderHeader(summary)}
            </>
          }
          emptyState={items ? emptyState : placeholder}
          onRefresh={refetch}
          {...getPagingProps(pagesQuery)}
        />
      )}
    </QueryContent>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <>
      <FigureRow>
        {[0, 1, 2, 3].map(index => (
          <View key={index} style={styles.figure}>
            <Skeleton height={89} borderRadius={RADII.card} />
          </View>
        ))}
      </FigureRow>
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 140 },
});
