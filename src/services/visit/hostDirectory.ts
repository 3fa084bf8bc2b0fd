import type { KioskEmployee } from '../../redux/api/generatedApi';
import { createSearch, normalizeSearchText } from '../search/searchText';

/** The kiosk is public, so a host has no employee number. */
export type Host = Pick<KioskEmployee, 'id' | 'name' | 'department'>;

export interface HostDirectory {
  /** Null for an employee who was removed or deactivated. */
  getHost(employeeId: string): Host | null;
  /** Searches names and departments; sorted by name. An empty query finds nobody. */
  searchHosts(query: string): Host[];
}

export function createHostDirectory(employees: readonly KioskEmployee[]): HostDirectory {
  const hosts = employees
    .map(employee => ({ employee, sortKey: normalizeSearchText(employee.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ employee: { id, name, department } }) => ({ id, name, department }));
  const findHosts = createSearch(hosts, host => [host.name, host.department]);
  return {
    getHost: employeeId => hosts.find(host => host.id === employeeId) ?? null,
    searchHosts: query => (normalizeSearchText(query) ? findHosts(query) : []),
  };
}
