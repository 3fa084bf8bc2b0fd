import { useNavigation } from '@react-navigation/native';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '../../../components/layout/TwoPanes';
import { useDeskSelection } from '../../../hooks/desk/useDeskSelection';
import { type DeskEntry, type DeskSection, isVisit } from '../../../services/desk/deskSections';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { InvitationDetail } from '../invitation/InvitationDetail';
import { PaneEmptyState } from '../PaneEmptyState';
import { VisitDetail } from '../visit/VisitDetail';
import { DeskList } from './DeskList';

interface DeskPanesProps {
  sections: DeskSection[];
  onRefresh: () => Promise<unknown>;
}

export function DeskPanes({ sections, onRefresh }: DeskPanesProps): ReactElement {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { isWide } = useLayoutSize();
  const { selectedEntry, selectEntry, selectNextVisitor } = useDeskSelection(
    sections.flatMap(section => section.entries),
  );

  function openEntry(entry: DeskEntry): void {
    if (isWide) {
      selectEntry(entry.id);
    } else if (isVisit(entry)) {
      navigation.navigate('Visit', { initialVisit: entry });
    } else {
      navigation.navigate('Invitation', { initialInvitation: entry });
    }
  }

  function renderDetail(): ReactElement {
    if (!selectedEntry) {
      return (
        <PaneEmptyState icon={UserRoundCheck} title={t('idle.title')} message={t('idle.message')} />
      );
    }
    return isVisit(selectedEntry) ? (
      <VisitDetail key={selectedEntry.id} visit={selectedEntry} onDecided={selectNextVisitor} />
    ) : (
      <InvitationDetail key={selectedEntry.id} invitation={selectedEntry} />
    );
  }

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
      detail={renderDetail()}
    />
  );
}
