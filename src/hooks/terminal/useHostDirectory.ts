import { useMemo, useSyncExternalStore } from 'react';

import { createHostDirectory, type HostDirectory } from '../../services/visit/hostDirectory';
import { useServices } from '../useServices';

export function useHostDirectory(): HostDirectory {
  const { terminal } = useServices();
  const employees = useSyncExternalStore(terminal.subscribe, terminal.listEmployees);
  return useMemo(() => createHostDirectory(employees), [employees]);
}
