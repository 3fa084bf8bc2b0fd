import { useState } from 'react';

import { type RosterEntry, searchRoster } from '../../services/rollCall/roster';

type RosterFilter = 'all' | 'missing' | 'safe';

interface FilteredRoster {
  entries: RosterEntry[];
  filter: RosterFilter;
  query: string;
  /** Choosing the current filter again drops the rows that no longer match it. */
  selectFilter: (filter: RosterFilter) => void;
  setQuery: (query: string) => void;
}

function matchesFilter({ mark }: RosterEntry, filter: RosterFilter): boolean {
  return filter === 'all' || (filter === 'safe') === (mark !== null);
}

/**
 * A row that matched when the filter was chosen stays. If it left, the next person would move under
 * the user's finger and could be marked safe by mistake.
 */
export function useRosterFilter(roster: RosterEntry[]): FilteredRoster {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [retainedIds, setRetainedIds] = useState(new Set<string>());

  function selectFilter(selectedFilter: RosterFilter): void {
    const matches = roster.filter(entry => matchesFilter(entry, selectedFilter));
    setRetainedIds(new Set(matches.map(entry => entry.person.id)));
    setFilter(selectedFilter);
  }

  const entries = searchRoster(roster, query).filter(
    entry => matchesFilter(entry, filter) || retainedIds.has(entry.person.id),
  );
  return { entries, filter, query, selectFilter, setQuery };
}
