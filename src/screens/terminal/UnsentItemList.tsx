import ImageIcon from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { type ListSection, SectionedList } from '../../components/lists/SectionedList';
import { Text } from '../../components/text/Text';
import { useKioskSite } from '../../hooks/terminal/useTerminalState';
import { useItemText } from '../../hooks/terminal/useItemText';
import { useUnsentItems } from '../../hooks/terminal/useUnsentItems';
import { useServices } from '../../hooks/useServices';
import type { QueueItem } from '../../services/sync/queueItem';

const ITEM_ICONS = {
  in: LogIn,
  out: LogOut,
  visit: UserPlus,
  checkout: UserMinus,
  photo: ImageIcon,
};

interface UnsentItemRowProps {
  item: QueueItem;
  isOtherSite: boolean;
  onDiscard: (item: QueueItem) => void;
}

function UnsentItemRow({ item, isOtherSite, onDiscard }: UnsentItemRowProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const { terminal } = useServices();
  const { description, failureReason } = useItemText(item);
  return (
    <View>
      <ListRow
        icon={ITEM_ICONS[item.type === 'punch' ? item.punch.kind : item.type]}
        title={item.personName}
        subtitle={description}
        value={isOtherSite ? item.siteName : undefined}
      />
      {failureReason !== null && !isOtherSite && (
        <View style={styles.failure}>
          <Text variant="label" color="danger">
            {failureReason}
          </Text>
          <View style={styles.actions}>
            <Button
              size="small"
              variant="secondary"
              label={t('common:actions.retry')}
              onPress={() => terminal.retryFailedItems([item.id])}
            />
            <Button
              isDestructive
              size="small"
              variant="outline"
              label={t('discard.open')}
              onPress={() => onDiscard(item)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

interface UnsentItemListProps extends Pick<UnsentItemRowProps, 'onDiscard'> {
  header?: ReactElement;
}

export function UnsentItemList({ header, onDiscard }: UnsentItemListProps): ReactElement {
  const { t } = useTranslation('terminal');
  const { terminal } = useServices();
  const siteId = useKioskSite().id;
  const items = useUnsentItems();
  const failedItems = items.filter(item => item.siteId === siteId && item.failureCode !== null);
  const pendingItems = items.filter(item => item.siteId === siteId && item.failureCode === null);
  const sections: ListSection<QueueItem>[] = [
    { key: 'failed', title: t('unsent.failed'), countColor: 'danger', data: failedItems },
    { key: 'pending', title: t('unsent.pending'), countColor: 'warning', data: pendingItems },
    {
      key: 'otherSite',
      title: t('unsent.otherSite'),
      data: items.filter(item => item.siteId !== siteId),
    },
  ];

  return (
    <SectionedList
      sections={sections
        .filter(section => section.data.length > 0)
        .map(section => ({ ...section, count: section.data.length }))}
      getKey={item => item.id}
      renderItem={item => (
        <UnsentItemRow item={item} isOtherSite={item.siteId !== siteId} onDiscard={onDiscard} />
      )}
      header={
        header || failedItems.length > 1 ? (
          <View style={styles.header}>
            {header}
            {failedItems.length > 1 && (
              <Banner
                message={t('unsent.failedCount', { count: failedItems.length })}
                action={{
                  label: t('unsent.retryAll'),
                  onPress: () => terminal.retryFailedItems(failedItems.map(item => item.id)),
                }}
              />
            )}
          </View>
        ) : undefined
      }
      emptyState={
        // The status card in the header already says that nothing is waiting.
        header ? undefined : (
          <EmptyState
            icon={Inbox}
            title={t('unsent.emptyTitle')}
            message={t('unsent.emptyMessage')}
          />
        )
      }
      onRefresh={terminal.syncNow}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 16 },
  failure: { gap: 12, paddingLeft: 48, paddingRight: 16, paddingBottom: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
