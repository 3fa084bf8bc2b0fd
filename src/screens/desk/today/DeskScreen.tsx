import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import History from 'lucide-react-native/icons/history';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { TabScreen } from '../../../components/layout/TabScreen';
import { useDeskSections } from '../../../hooks/desk/useDeskSections';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { TerminalLagBanner } from '../../terminal/TerminalLagBanner';
import { DeskPanes } from './DeskPanes';
import { PanesSkeleton } from './PanesSkeleton';

export function DeskScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const site = useCurrentSite();
  const { isTablet, isLandscape } = useLayoutSize();
  const query = useDeskSections();
  const getErrorText = useErrorText('desk');
  const hasWideHeader = isTablet || isLandscape;
  const openInviteForm = (): void => navigation.navigate('InviteVisitor');

  const buttonProps = { size: 'small', variant: 'secondary', style: styles.button } as const;
  const routineActions = (
    <>
      <Button
        {...buttonProps}
        icon={History}
        label={t('log.title')}
        onPress={() => navigation.navigate('VisitorLog')}
      />
      <Button
        {...buttonProps}
        icon={MailPlus}
        label={t('invite.action')}
        onPress={openInviteForm}
      />
    </>
  );

  return (
    <TabScreen
      eyebrow={site.name}
      title={t('title')}
      actions={
        <>
          {hasWideHeader && routineActions}
          <Button
            {...buttonProps}
            isDestructive
            icon={Siren}
            label={t('rollCall')}
            onPress={() => navigation.navigate('RollCall')}
          />
        </>
      }
    >
      {!hasWideHeader && <View style={styles.actionRow}>{routineActions}</View>}
      <TerminalLagBanner />
      <QueryContent query={query} getErrorText={getErrorText} skeleton={<PanesSkeleton />}>
        {sections =>
          sections.some(section => section.entries.length > 0) ? (
            <DeskPanes sections={sections} onRefresh={query.refetch} />
          ) : (
            <ScrollColumn onRefresh={query.refetch}>
              <EmptyState icon={DoorOpen} title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('invite.title')} onPress={openInviteForm} />
              </EmptyState>
            </ScrollColumn>
          )
        }
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
