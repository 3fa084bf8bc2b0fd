import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useOutcome } from '../../../hooks/rollCall/useOutcome';
import {
  countSafe,
  groupRoster,
  type RosterEntry,
  type RosterGroup,
} from '../../../services/rollCall/roster';

function GroupRow({ group, entries }: RosterGroup): ReactElement {
  const { t } = useTranslation('rollCall');
  const counts = { personCount: entries.length, safeCount: countSafe(entries) };
  const outcome = useOutcome(counts);
  return (
    <ListRow
      title={t(`groups.${group}`)}
      subtitle={t('progress.safeOfTotal', counts)}
      trailing={<Badge {...outcome} />}
    />
  );
}

export function GroupProgress({ roster }: { roster: RosterEntry[] }): ReactElement | null {
  const groups = groupRoster(roster);
  return groups.length < 2 ? null : (
    <RowGroup>
      {groups.map(rosterGroup => (
        <GroupRow key={rosterGroup.group} {...rosterGroup} />
      ))}
    </RowGroup>
  );
}
