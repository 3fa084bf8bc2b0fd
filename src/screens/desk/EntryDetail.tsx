import type { ReactElement } from 'react';

import { type DeskEntry, isVisit } from '../../services/desk/deskSections';
import { InvitationDetail } from './invitation/InvitationDetail';
import { VisitDetail } from './visit/VisitDetail';

interface EntryDetailProps {
  entry: DeskEntry;
  onDecided?: () => void;
}

export function EntryDetail({ entry, onDecided }: EntryDetailProps): ReactElement {
  return isVisit(entry) ? (
    <VisitDetail key={entry.id} visit={entry} onDecided={onDecided} />
  ) : (
    <InvitationDetail key={entry.id} invitation={entry} />
  );
}
