import { useNavigation } from '@react-navigation/native';
import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ItemList } from '../../components/lists/ItemList';
import { useTerminalValue } from '../../hooks/terminal/useTerminalState';
import { useErrorText } from '../../hooks/useErrorText';
import { useCurrentSite } from '../../hooks/useSession';
import { LIVE_QUERY_OPTIONS } from '../../redux/api/baseApi';
import { type TerminalResponse, useListTerminalsQuery } from '../../redux/api/generatedApi';
import { type TerminalAction, TerminalCard } from './TerminalCard';
import { ChangeAdminPinSheet, RenameTerminalSheet, RevokeTerminalSheet } from './TerminalSheets';

const ACTION_SHEETS = {
  rename: RenameTerminalSheet,
  changePin: ChangeAdminPinSheet,
  revoke: RevokeTerminalSheet,
};

export function TerminalsScreen(): ReactElement {
  const { t } = useTranslation('terminal');
  const navigation = useNavigation();
  const getErrorText = useErrorText('terminal');
  const site = useCurrentSite();
  const isPairedToSite = useTerminalValue('site')?.id === site.id;
  const query = useListTerminalsQuery({ siteId: site.id }, LIVE_QUERY_OPTIONS);
  const [selection, setSelection] = useState<{
    terminal: TerminalResponse;
    action: TerminalAction;
  }>();
  const ActionSheet = selection && ACTION_SHEETS[selection.action];

  function renderPairButton(variant: 'primary' | 'outline'): ReactElement {
    return (
      <Button
        variant={variant}
        label={t('pairing.submit')}
        onPress={() => navigation.navigate('PairTerminal')}
      />
    );
  }

  return (
    <StackScreen width="form" eyebrow={site.name} title={t('list.title')}>
      <QueryContent query={query} getErrorText={getErrorText}>
        {({ items }) => (
          <ItemList
            variant="cards"
            items={items}
            getKey={terminal => terminal.id}
            renderItem={terminal => (
              <TerminalCard
                terminal={terminal}
                onAction={action => setSelection({ terminal, action })}
              />
            )}
            footer={items.length > 0 && !isPairedToSite ? renderPairButton('outline') : undefined}
            emptyState={
              <EmptyState
                icon={Tablet}
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
              >
                {renderPairButton('primary')}
              </EmptyState>
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {ActionSheet && (
        <ActionSheet terminal={selection.terminal} onClose={() => setSelection(undefined)} />
      )}
    </StackScreen>
  );
}
