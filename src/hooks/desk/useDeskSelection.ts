import { useState } from 'react';

import type { DeskEntry } from '../../services/desk/deskSections';

interface DeskSelection {
  selectedEntry: DeskEntry | undefined;
  selectEntry: (id: string) => void;
  /** Moves on to whoever has waited longest, now or when they arrive. */
  selectNextVisitor: () => void;
}

/** A selection never moves by itself, so a live update cannot swap the person being verified. */
export function useDeskSelection(entries: DeskEntry[]): DeskSelection {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The list can still show this visit as pending until it has been refetched.
  const [completedId, setCompletedId] = useState<string | null>(null);

  const selectedEntry =
    entries.find(entry => entry.id === selectedId) ??
    entries.find(entry => entry.status === 'pending' && entry.id !== completedId);
  if (selectedEntry && selectedEntry.id !== selectedId) {
    setSelectedId(selectedEntry.id);
  }

  function selectNextVisitor(): void {
    setCompletedId(selectedId);
    // The user may have selected someone else while the request was in flight.
    setSelectedId(currentId => (currentId === selectedId ? null : currentId));
  }

  return { selectedEntry, selectEntry: setSelectedId, selectNextVisitor };
}
