import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/inputs/SearchField';
import { type ListSection, SectionedList } from '../../../components/lists/SectionedList';
import { useSiteToday } from '../../../hooks/useSiteToday';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { getSearchFields, isVisit } from '../../../services/desk/deskSections';
import type { DeskEntry, DeskSection } from '../../../services/desk/deskSections';
import { createSearch } from '../../../services/search/searchText';
import { CheckoutSheet } from '../visit/CheckoutSheet';
import { InvitationRow } from '../invitation/InvitationRow';
import { VisitRow } from './DeskRows';

/** A shorter list is quicker to scan than to search. */
const SEARCH_MIN_ENTRY_COUNT = 15;

interface DeskListProps {
  sections: DeskSection[];
  selectedId: string | undefined;
  onOpen: (entry: DeskEntry) => void;
  onRefresh: () => Promise<unknown>;
}

export function DeskList({ sections, selectedId, onOpen, onRefresh }: DeskListProps): ReactElement {
  const { t } = useTranslation('desk');
  const today = useSiteToday();
  const [search, setSearch] = useState('');
  const [checkoutVisit, setCheckoutVisit] = useState<VisitResponse | null>(null);
  const allEntries = useMemo(() => sections.flatMap(section => section.entries), [sections]);
  const searchEntries = useMemo(() => createSearch(allEntries, getSearchFields), [allEntries]);
  const matches = new Set(searchEntries(search));

  const listSections = sections
    .map(({ key, entries }): ListSection<DeskEntry> => {
      const isAlwaysShown = key === 'pending' || key === 'onSite';
      return {
        key,
        title: t(`sections.${key}`),
        count: search === '' ? entries.length : undefined,
        countColor: key === 'onSite' ? 'primaryText' : undefined,
        emptyText: isAlwaysShown && search === '' ? t(`emptySections.${key}`) : undefined,
        data: entries.filter(entry => matches.has(entry)),
      };
    })
    .filter(section => section.data.length > 0 || section.emptyText !== undefined);

  function renderEntry(entry: DeskEntry): ReactElement {
    const selectionProps = { isSelected: entry.id === selectedId, onPress: () => onOpen(entry) };
    return isVisit(entry) ? (
      <VisitRow {...selectionProps} visit={entry} onCheckOut={() => setCheckoutVisit(entry)} />
    ) : (
      <InvitationRow {...selectionProps} invitation={entry} isToday={entry.date === today} />
    );
  }

  return (
    <>
      {(allEntries.length >= SEARCH_MIN_ENTRY_COUNT || search !== '') && (
        <SearchField label={t('search.label')} value={search} onChangeText={setSearch} />
      )}
      <SectionedList
        variant="cards"
        sections={listSections}
        getKey={entry => entry.id}
        renderItem={renderEntry}
        onRefresh={onRefresh}
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('search.noMatchTitle')}
            message={t('search.noMatchToday')}
          />
        }
      />
      {checkoutVisit && (
        <CheckoutSheet visit={checkoutVisit} onClose={() => setCheckoutVisit(null)} />
      )}
    </>
  );
}
