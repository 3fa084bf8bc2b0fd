import type { TerminalService } from '../terminal/terminalService';
import type { RollCallService } from './rollCallService';

/** Syncs `rollCall` whenever `terminal` is paired, until the returned function is called. */
export function connectTerminalRollCall(
  terminal: TerminalService,
  rollCall: RollCallService,
): () => void {
  let syncedSiteId: string | null | undefined;

  function followPairing(): void {
    const siteId = terminal.getState().site?.id ?? null;
    if (siteId === syncedSiteId) {
      return;
    }
    if (syncedSiteId || siteId === null) {
      rollCall.erasePersonalData();
    }
    syncedSiteId = siteId;
    if (siteId !== null) {
      rollCall.startSync({
        siteId,
        // Not the terminal's id, so that a new pairing to the site sends what a revocation left.
        ownerId: siteId,
        getActorName: () => terminal.getState().label ?? '',
        sendRequest: terminal.sendRequest,
      });
    }
  }

  followPairing();
  const unsubscribeFromState = terminal.subscribe(followPairing);
  const unsubscribeFromEvents = terminal.subscribeToEvents(eventName => {
    // New punches reach the terminal's own cache, which the list includes.
    if (eventName !== 'punch:created') {
      rollCall.handleEvent(eventName);
    }
  });

  return () => {
    unsubscribeFromState();
    unsubscribeFromEvents();
    rollCall.stopSync();
  };
}
