import type { KioskEmployee } from '../../redux/api/generatedApi';
import { createSearch, normalizeSearchText } from '../search/searchText';

/** The kiosk is public, so a host has no employee number. */
export type Host = Pick<KioskEmployee, 'id' | 'name' | 'department'>;

export interface HostDirectory {
  /** Null for an employee who was removed or deactivated. */
  getHost(employeeId: string): Host | null;
  /** Searches names and departments. An empty query finds nobody. */
  searchHosts(query: string): Host[];
}

export function createHostDirectory(employees: readonly KioskEmployee[]): HostDirectory {
  const entries = employees
    .map(({ id, name, department }) => ({
      host: { id, name, department },
      nameKey: ` ${normalizeSearchText(name)}`,
    }))
    .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1));
  const findEntries = createSearch(entries, ({ host }) => [host.name, host.department]);

  function searchHosts(query: string): Host[] {
    const prefix = normalizeSearchText(query);
    const matches = prefix ? findEntries(query) : [];
    // The keyboard leaves few rows visible, so names with a word that starts with `query` lead.
    const prefixMatches = matches.filter(({ nameKey }) => nameKey.includes(` ${prefix}`));
    return [...new Set([...prefixMatches, ...matches])].map(({ host }) => host);
  }

  return {
    getHost: employeeId => entries.find(({ host }) => host.id === employeeId)?.host ?? null,
    searchHosts,
  };
}
