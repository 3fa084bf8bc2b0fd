import { useTranslation } from 'react-i18next';

import type { RosterEntry } from '../../services/rollCall/roster';
import { joinDetails } from '../../services/text/joinDetails';
import { useTimeFormat } from '../useTimeFormat';

interface RosterText {
  name: string;
  /** Empty for an employee without a department. */
  description: string;
  markText: string | null;
}

export function useRosterText({ person, mark }: RosterEntry, timeZone: string): RosterText {
  const { t } = useTranslation('rollCall');
  const { formatTime } = useTimeFormat(timeZone);
  const { kind, status, name, affiliation, hostName } = person;
  const visitText = hostName ? t('person.visiting', { host: hostName }) : t('person.visitor');
  return {
    name: name ?? t(`person.unnamed.${kind}`),
    description: joinDetails(
      status === 'possiblyOnSite' && t('groups.possiblyOnSite'),
      affiliation,
      kind === 'visitor' && (status === 'waiting' ? t('person.waiting') : visitText),
    ),
    markText:
      mark && t('person.safe', { time: formatTime(mark.markedAt), name: mark.markedByName }),
  };
}
