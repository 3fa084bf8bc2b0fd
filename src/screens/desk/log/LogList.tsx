import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ListSection, SectionedList } from '../../../components/lists/SectionedList';
import type { ListOptions } from '../../../components/lists/useListProps';
import { Text } from '../../../components/text/Text';
import { useVisitText } from '../../../hooks/desk/useVisitText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { InvitationResponse, VisitResponse } from '../../../redux/api/generatedApi';
import { type DeskEntry, isVisit } from '../../../services/desk/deskSections';
import { groupVisitsByDate } from '../../../services/desk/logPeriods';
import { InvitationRow } from '../invitation/InvitationRow';
import { PersonRow, type SelectableRowProps } from '../PersonRow';
import { StatusBadge } from '../StatusBadge';

function LogRow({
  visit,
  ...selectionProps
}: SelectableRowProps & { visit: VisitResponse }): ReactElement {
  const { formatTime } = useTimeFormat(useCurrentSite().timeZone);
  const { name, summary } = useVisitText(visit);
  const times = [visit.checkInAt, visit.checkOutAt].filter(at => at !== null).map(formatTime);
  return (
    <PersonRow
      {...selectionProps}
      name={name}
      subtitle={summary}
      photoKey={visit.visitor.photoKey}
      trailing={
        <View style={styles.trailing}>
          <StatusBadge status={visit.status} />
          <Text variant="caption" color="textMuted">
            {times.join('–')}
          </Text>
        </View>
      }
    />
  );
}

interface LogListProps extends ListOptions {
  visits: VisitResponse[];
  invitations: InvitationResponse[];
  selectedId: string | undefined;
  onOpen: (entry: DeskEntry) => void;
}

export function LogList({
  visits,
  invitations,
  selectedId,
  onOpen,
  ...listOptions
}: LogListProps): ReactElement {
  const { t } = useTranslation('desk');
  const { timeZone } = useCurrentSite();
  const { formatDate } = useTimeFormat(timeZone);
  const daySections = useMemo(
    () =>
      Array.from(groupVisitsByDate(visits, timeZone), ([date, data]) => ({
        key: date,
        title: formatDate(date, 'dayMonthYear'),
        data,
      })),
    [formatDate, timeZone, visits],
  );
  const invitationSection = {
    key: 'invitations',
    title: t('sections.unusedInvitations'),
    data: invitations,
  };
  const sections: ListSection<DeskEntry>[] =
    invitations.length > 0 ? [...daySections, invitationSection] : daySections;

  function renderEntry(entry: DeskEntry): ReactElement {
    const selectionProps = { isSelected: entry.id === selectedId, onPress: () => onOpen(entry) };
    return isVisit(entry) ? (
      <LogRow {...selectionProps} visit={entry} />
    ) : (
      <InvitationRow {...selectionProps} invitation={entry} isToday={false} />
    );
  }

  return (
    <SectionedList
      {...listOptions}
      variant="cards"
      sections={sections}
      getKey={entry => entry.id}
      renderItem={renderEntry}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
