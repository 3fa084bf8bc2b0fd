import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { TabScreen } from '../../components/layout/TabScreen';
import { Text } from '../../components/text/Text';
import { useErrorText } from '../../hooks/useErrorText';
import { useDevice } from '../../hooks/useServices';
import { useCurrentSite, useIsAdmin } from '../../hooks/useSession';
import { useListSitesQuery } from '../../redux/api/generatedApi';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { AccountSection } from './account/AccountSection';
import { ClockingSection } from './clocking/ClockingSection';
import { DeviceSection } from './DeviceSection';
import { OrganisationSection } from './OrganisationSection';
import { SiteSection } from './site/SiteSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useDevice();
  const site = useCurrentSite();
  const isAdmin = useIsAdmin();
  const hasTwoColumns = useLayoutSize().isWide && isAdmin;
  const getErrorText = useErrorText('settings');
  const sitesQuery = useListSitesQuery();
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];

  return (
    <TabScreen
      width={hasTwoColumns ? 'wide' : 'form'}
      eyebrow={site.name}
      title={t('common:tabs.Settings')}
    >
      {/* The stored site keeps the screen, and so Sign out, usable without a network. */}
      <QueryContent
        query={{ ...sitesQuery, data: sitesQuery.data?.items ?? [site] }}
        getErrorText={getErrorText}
      >
        {sites => (
          <ScrollColumn onRefresh={sitesQuery.refetch}>
            <View style={[styles.column, hasTwoColumns && styles.row]}>
              <View style={columnStyle}>
                <SiteSection sites={sites} isAdmin={isAdmin} />
                {isAdmin && <ClockingSection />}
              </View>
              <View style={columnStyle}>
                {isAdmin && <OrganisationSection />}
                <DeviceSection />
                <AccountSection />
              </View>
            </View>
            <Text variant="caption" color="textMuted" align="center">
              {t('version', { version: appVersion })}
            </Text>
          </ScrollColumn>
        )}
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: 20 },
  row: { flexDirection: 'row' },
  halfColumn: { flex: 1 },
});
