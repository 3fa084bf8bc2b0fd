import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { TwoPanes } from '../../../components/layout/TwoPanes';
import { SectionedList } from '../../../components/lists/SectionedList';
import type { RollCallService } from '../../../services/rollCall/rollCallService';
import { PERSON_GROUPS, type RosterEntry } from '../../../services/rollCall/roster';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { RosterRow } from '../RosterRow';

/** On a shorter screen, a fixed summary and the keyboard would leave no room for rows. */
const FIXED_SUMMARY_MIN_HEIGHT = 750;

interface RosterLayoutProps {
  entries: RosterEntry[];
  timeZone: string;
  summary: ReactNode;
  notices: ReactNode;
  /** Stays above the rows. */
  controls?: ReactNode;
  /** Stays visible. */
  action?: ReactNode;
  emptyState: ReactElement;
  onSafeChange?: RollCallService['setPersonSafe'];
  onRefresh: () => void;
}

export function RosterLayout(props: RosterLayoutProps): ReactElement {
  const { entries, timeZone, summary, notices, controls, action, onSafeChange } = props;
  const { t } = useTranslation('rollCall');
  const { isWide, height } = useLayoutSize();
  const isSummaryFixed = height >= FIXED_SUMMARY_MIN_HEIGHT;
  const sections = PERSON_GROUPS.map(group => {
    const data = entries.filter(entry => entry.group === group);
    return { key: group, title: t(`groups.${group}`), count: data.length, data };
  });

  const list = (
    <>
      {controls}
      <SectionedList
        sections={sections.filter(section => section.count > 0)}
        getKey={entry => entry.person.id}
        renderItem={entry => (
          <RosterRow {...entry} timeZone={timeZone} onSafeChange={onSafeChange} />
        )}
        header={
          isWide ? undefined : (
            <>
              {!isSummaryFixed && summary}
              {notices}
            </>
          )
        }
        emptyState={props.emptyState}
        onRefresh={props.onRefresh}
      />
    </>
  );

  return isWide ? (
    <TwoPanes
      list={
        <ScrollColumn>
          {summary}
          {action}
          {notices}
        </ScrollColumn>
      }
      detail={<View style={styles.column}>{list}</View>}
    />
  ) : (
    <>
      {isSummaryFixed && summary}
      {list}
      {action ? <View style={styles.action}>{action}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 12 },
  action: { paddingBottom: 16 },
});
