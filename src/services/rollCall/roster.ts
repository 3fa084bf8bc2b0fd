import type { MarkResponse, PresentPerson } from '../../redux/api/generatedApi';
import { createSearch, normalizeSearchText } from '../search/searchText';

/** Visitors come first: they do not know the building, and few people would miss them. */
export const PERSON_GROUPS = ['visitors', 'employees', 'possiblyOnSite'] as const;

type PersonGroup = (typeof PERSON_GROUPS)[number];

export interface RosterEntry {
  person: PresentPerson;
  group: PersonGroup;
  /** The earliest mark, or null while the person is missing. */
  mark: MarkResponse | null;
}

export interface RosterGroup {
  group: PersonGroup;
  entries: RosterEntry[];
}

// The roster is rebuilt for every mark, mostly from the same person objects.
const sortKeys = new WeakMap<PresentPerson, string>();

function getSortKey(person: PresentPerson): string {
  const sortKey = sortKeys.get(person) ?? `${normalizeSearchText(person.name ?? '')}\n${person.id}`;
  sortKeys.set(person, sortKey);
  return sortKey;
}

function getGroup({ kind, status }: PresentPerson): PersonGroup {
  if (status === 'possiblyOnSite') {
    return status;
  }
  return kind === 'visitor' ? 'visitors' : 'employees';
}

/** Sorted by name alone, so that a mark never moves a row. */
export function buildRoster(people: PresentPerson[], marks: MarkResponse[] = []): RosterEntry[] {
  const marksByPersonId = new Map([...marks].reverse().map(mark => [mark.personId, mark]));
  return people
    .map(person => ({ person, sortKey: getSortKey(person) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ person }) => ({
      person,
      group: getGroup(person),
      mark: marksByPersonId.get(person.id) ?? null,
    }));
}

/** Omits empty groups. */
export function groupRoster(roster: RosterEntry[]): RosterGroup[] {
  return PERSON_GROUPS.map(group => ({
    group,
    entries: roster.filter(entry => entry.group === group),
  })).filter(({ entries }) => entries.length > 0);
}

export function countSafe(roster: RosterEntry[]): number {
  return roster.filter(entry => entry.mark).length;
}

export function searchRoster(roster: RosterEntry[], query: string): RosterEntry[] {
  return query === ''
    ? roster
    : createSearch(roster, ({ person }) => [person.name, person.affiliation])(query);
}
