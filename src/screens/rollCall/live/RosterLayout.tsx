import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { TwoPanes } from '../../../components/layout/TwoPanes';
import { SectionedList } from '../../../components/lists/SectionedList';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import type { RollCallService } from '../../../services/rollCall/rollCallService';
import { groupRoster, type RosterEntry } from '../../../services/rollCall/roster';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { RosterRow } from '../RosterRow';

/** On a shorter screen, a fixed summary would leave too little room for rows. */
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
  // The keyboard takes the room of everything but the search and its results.
  const isSearching = useIsKeyboardVisible();
  const sections = groupRoster(entries).map(({ group, entries: data }) => ({
    key: group,
    title: t(`groups.${group}`),
    count: data.length,
    data,
  }));

  const list = (
    <>
      {controls}
      <SectionedList
        sections={sections}
        getKey={entry => entry.person.id}
        renderItem={entry => (
          <RosterRow {...entry} timeZone={timeZone} onSafeChange={onSafeChange} />
        )}
        header={
          isWide || isSearching ? undefined : (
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
      {isSummaryFixed && !isSearching && summary}
      {list}
      {action ? <View style={styles.action}>{action}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 12 },
  action: { paddingBottom: 16 },
});
