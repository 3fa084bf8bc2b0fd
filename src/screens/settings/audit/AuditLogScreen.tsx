import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ItemList } from '../../../components/lists/ItemList';
import { getPagingProps } from '../../../components/lists/pagingProps';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListAuditPagesInfiniteQuery } from '../../../redux/api/auditApi';
import { AuditEntryRow } from './AuditEntryRow';

const FILTERS = [
  'all',
  'punches',
  'employees',
  'exports',
  'visitors',
  'settings',
  'users',
  'terminals',
] as const;

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const site = useCurrentSite();
  const getErrorText = useErrorText('settings');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useListAuditPagesInfiniteQuery({
    siteId: site.id,
    category: filter === 'all' ? undefined : filter,
  });

  return (
    <StackScreen eyebrow={site.name} title={t('audit.title')}>
      <ChipGroup
        isWrapping
        label={t('audit.filter')}
        options={FILTERS.map(value => ({ value, label: t(`audit.categories.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryContent query={{ ...query, data: query.currentData }} getErrorText={getErrorText}>
        {({ pages }) => (
          <ItemList
            items={pages.flatMap(page => page.items)}
            getKey={entry => entry.id}
            renderItem={entry => <AuditEntryRow entry={entry} />}
            emptyState={
              <EmptyState
                icon={ScrollText}
                tone="neutral"
                title={t('audit.emptyTitle')}
                message={t('audit.emptyMessage')}
              />
            }
            {...getPagingProps(query)}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
