import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryContentProps<Data, QueryError> {
  query: { data?: Data; error?: QueryError; isFetching: boolean; refetch: () => unknown };
  getErrorText: (error: QueryError) => string;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with retry, or the data, which stays under a banner on failure. */
export function QueryContent<Data, QueryError>({
  query,
  getErrorText,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data, QueryError>): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;

  if (data === undefined) {
    return error === undefined ? (
      skeleton
    ) : (
      <ErrorState message={getErrorText(error)} isRetrying={isFetching} onRetry={refetch} />
    );
  }
  return (
    <>
      {error !== undefined && (
        <Banner
          message={getErrorText(error)}
          detail={t('query.staleData')}
          action={{ label: t('actions.retry'), onPress: refetch }}
        />
      )}
      {children(data)}
    </>
  );
}
