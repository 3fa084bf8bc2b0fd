import { useState, useSyncExternalStore } from 'react';

import type { SiteResponse } from '../../redux/api/generatedApi';
import type { TerminalState } from '../../services/terminal/terminalState';
import { useServices } from '../useServices';

/** Renders again on every sync step. Prefer `useTerminalValue` on a camera screen. */
export function useTerminalState(): TerminalState {
  const { terminal } = useServices();
  return useSyncExternalStore(terminal.subscribe, terminal.getState);
}

/** Renders again only when this one value changes. */
export function useTerminalValue<Key extends keyof TerminalState>(key: Key): TerminalState[Key] {
  const { terminal } = useServices();
  return useSyncExternalStore(terminal.subscribe, () => terminal.getState()[key]);
}

/** The paired site with its current settings, for kiosk screens. */
export function useKioskSite(): SiteResponse {
  const currentSite = useTerminalValue('site');
  // After a revocation, a kiosk screen can render once more before it unmounts.
  const [initialSite] = useState(currentSite);
  const site = currentSite ?? initialSite;
  if (!site) {
    throw new Error('useKioskSite requires a paired terminal, but site is null');
  }
  return site;
}
