import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionedList } from '../../../components/lists/SectionedList';
import type { ListOptions } from '../../../components/lists/useListProps';
import { Text } from '../../../components/text/Text';
import { useVisitText } from '../../../hooks/desk/useVisitText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { groupVisitsByDate } from '../../../services/desk/logPeriods';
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
  selectedId: string | undefined;
  onOpen: (visit: VisitResponse) => void;
}

export function LogList({
  visits,
  selectedId,
  onOpen,
  ...listOptions
}: LogListProps): ReactElement {
  const { timeZone } = useCurrentSite();
  const { formatDate } = useTimeFormat(timeZone);
  const sections = useMemo(
    () =>
      Array.from(groupVisitsByDate(visits, timeZone), ([date, data]) => ({
        key: date,
        title: formatDate(date, 'dayMonthYear'),
        data,
      })),
    [formatDate, timeZone, visits],
  );
  return (
    <SectionedList
      {...listOptions}
      variant="cards"
      sections={sections}
      getKey={visit => visit.id}
      renderItem={visit => (
        <LogRow visit={visit} isSelected={visit.id === selectedId} onPress={() => onOpen(visit)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
