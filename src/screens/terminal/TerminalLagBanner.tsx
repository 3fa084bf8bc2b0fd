import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useCurrentSite, useIsAdmin } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { LIVE_QUERY_OPTIONS } from '../../redux/api/baseApi';
import { useListLaggingTerminalsQuery } from '../../redux/api/generatedApi';

const MAX_DETAIL_COUNT = 3;

/** Warns that figures may be incomplete. Renders nothing while every terminal is up to date. */
export function TerminalLagBanner({
  isInSheet = false,
}: {
  isInSheet?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('terminal');
  const navigation = useNavigation();
  // An open sheet would stay above the terminal list.
  const hasLink = useIsAdmin() && !isInSheet;
  const site = useCurrentSite();
  const { formatDateTime } = useTimeFormat(site.timeZone);
  const { currentData } = useListLaggingTerminalsQuery({ siteId: site.id }, LIVE_QUERY_OPTIONS);
  const terminals = currentData?.items ?? [];
  if (terminals.length === 0) {
    return null;
  }
  const details = terminals.map(({ label, isOnline, lastSeenAt }) =>
    isOnline
      ? t('lag.unsentRecords', { label })
      : t('lag.lastSeen', { label, time: formatDateTime(lastSeenAt) }),
  );
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={t('lag.title', { count: terminals.length })}
      detail={terminals.length <= MAX_DETAIL_COUNT ? details.join('\n') : undefined}
      action={
        hasLink
          ? { label: t('lag.details'), onPress: () => navigation.navigate('Terminals') }
          : undefined
      }
    />
  );
}
