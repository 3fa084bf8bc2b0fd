import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '../../../components/layout/TwoPanes';
import { useDeskSelection } from '../../../hooks/desk/useDeskSelection';
import { useOpenEntry } from '../../../hooks/desk/useOpenEntry';
import type { DeskSection } from '../../../services/desk/deskSections';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { EntryDetail } from '../EntryDetail';
import { PaneEmptyState } from '../PaneEmptyState';
import { DeskList } from './DeskList';

interface DeskPanesProps {
  sections: DeskSection[];
  onRefresh: () => Promise<unknown>;
}

export function DeskPanes({ sections, onRefresh }: DeskPanesProps): ReactElement {
  const { t } = useTranslation('desk');
  const { isWide } = useLayoutSize();
  const { selectedEntry, selectEntry, selectNextVisitor } = useDeskSelection(
    sections.flatMap(section => section.entries),
  );
  const openEntry = useOpenEntry(selectEntry);

  const detail = selectedEntry ? (
    <EntryDetail entry={selectedEntry} onDecided={selectNextVisitor} />
  ) : (
    <PaneEmptyState icon={UserRoundCheck} title={t('idle.title')} message={t('idle.message')} />
  );

  return (
    <TwoPanes
      list={
        <DeskList
          sections={sections}
          selectedId={isWide ? selectedEntry?.id : undefined}
          onOpen={openEntry}
          onRefresh={onRefresh}
        />
      }
      detail={detail}
    />
  );
}
